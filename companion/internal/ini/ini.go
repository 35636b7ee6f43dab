// Package ini reads the key=value files of desktop entries and of OBS.
package ini

import (
	"os"
	"strings"
)

const byteOrderMark = "\ufeff"

// ReadSection returns the values under the header [name], which are none if the file lacks it.
func ReadSection(path, name string) (map[string]string, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	values := map[string]string{}
	isInSection := false
	for line := range strings.Lines(strings.TrimPrefix(string(content), byteOrderMark)) {
		if strings.HasPrefix(line, "[") {
			isInSection = strings.TrimSpace(line) == "["+name+"]"
		} else if key, value, isPair := strings.Cut(line, "="); isPair && isInSection && !strings.HasPrefix(key, "#") {
			values[strings.TrimSpace(key)] = strings.ReplaceAll(strings.TrimSpace(value), `\\`, `\`)
		}
	}
	return values, nil
}
