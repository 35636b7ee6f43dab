// Package macro validates and runs the macros that decks send.
package macro

import "maccontrolpad/companion/internal/protocol"

const actionKind = "macro"

type stepType string

const (
	stepKey    stepType = "key"
	stepText   stepType = "text"
	stepPause  stepType = "pause"
	stepAction stepType = "action"
	stepIf     stepType = "if"
	stepElse   stepType = "else"
	stepEnd    stepType = "end"
)

const (
	fieldFrontApp = "frontApp"
	fieldToggle   = "toggle"
)

type condition struct {
	Field string `json:"field"`
	// Equals is a bundle id, or the name of a toggle.
	Equals string `json:"equals"`
}

// step holds the fields of every step type. Type selects the one that is used.
type step struct {
	Type              stepType        `json:"type"`
	Value             string          `json:"value"`
	PauseMilliseconds int64           `json:"ms"`
	Action            protocol.Action `json:"action"`
	Condition         condition       `json:"condition"`
}

type payload struct {
	MacroID string `json:"macroId"`
	Steps   []step `json:"steps"`
	// ActiveToggles names the deck's toggles that were on when it sent the macro.
	ActiveToggles []string `json:"activeToggles"`
}

// findBranchEnd returns the index of the else or end that closes the branch that starts at the if or
// else at startIndex. It returns len(steps) if there is none.
func findBranchEnd(steps []step, startIndex int) int {
	depth := 0
	for index := startIndex + 1; index < len(steps); index++ {
		switch currentType := steps[index].Type; {
		case depth == 0 && (currentType == stepElse || currentType == stepEnd):
			return index
		case currentType == stepIf:
			depth++
		case currentType == stepEnd:
			depth--
		}
	}
	return len(steps)
}
