package obs

import (
	"errors"
	"slices"

	"maccontrolpad/companion/internal/label"
	"maccontrolpad/companion/internal/protocol"
)

// resolveName returns the one name that differs from typedName only in case or spacing. If there is
// none, or more than one, it returns typedName, which OBS then has to match exactly.
func resolveName(names []string, typedName string) string {
	matches := slices.DeleteFunc(slices.Clone(names), func(name string) bool { return !label.IsEqual(name, typedName) })
	if len(matches) == 1 {
		return matches[0]
	}
	return typedName
}

// nameMissingResource turns OBS's "not found" status into an error that tells the user the name.
func nameMissingResource(err error, name string) error {
	if status, isRefusal := errors.AsType[requestStatus](err); isRefusal && status.Code == statusNotFound {
		return protocol.Errorf(protocol.CodeNotFound, "%s", name)
	}
	return err
}
