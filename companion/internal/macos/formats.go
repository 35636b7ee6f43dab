package macos

import (
	"encoding/binary"
	"regexp"
	"strings"

	"maccontrolpad/companion/internal/automation"
	"maccontrolpad/companion/internal/protocol"
)

// shortcutLine matches "Name (UUID)", in which the name can have parentheses of its own.
var shortcutLine = regexp.MustCompile(`(?m)^(.+) \(([[:xdigit:]][[:xdigit:]-]{35})\)$`)

// parseShortcutList reads the output of "shortcuts list --show-identifiers".
func parseShortcutList(output string) []automation.Automation {
	var automations []automation.Automation
	for _, groups := range shortcutLine.FindAllStringSubmatch(output, -1) {
		automations = append(automations, automation.Automation{Name: groups[1], ID: groups[2]})
	}
	return automations
}

// classifyScriptError reads the error number that ends osascript's message, whose text is localized.
func classifyScriptError(err error, appName string) error {
	switch message := err.Error(); {
	case strings.HasSuffix(message, "(-1743)"):
		return protocol.NewPermissionError(protocol.PermissionAutomation)
	case strings.HasSuffix(message, "(-600)"), strings.HasSuffix(message, "(-609)"):
		return protocol.Errorf(protocol.CodeNotRunning, "%s", appName)
	case strings.HasSuffix(message, "(-1712)"):
		return protocol.Errorf(protocol.CodeTimeout, "%s", message)
	default:
		return err
	}
}

// encodeTXTRecord prefixes each entry, of at most 255 bytes, with its length.
func encodeTXTRecord(entries []string) []byte {
	var record []byte
	for _, entry := range entries {
		record = append(append(record, byte(len(entry))), entry...)
	}
	return record
}

func encodeFourCharacters(code string) uint32 {
	return binary.BigEndian.Uint32([]byte(code))
}
