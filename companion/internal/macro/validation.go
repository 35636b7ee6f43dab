package macro

import (
	"slices"
	"strings"
	"unicode/utf16"

	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/protocol"
)

const (
	maxStepCount         = 200
	maxNestingDepth      = 3
	maxPauseMilliseconds = 60_000
	// maxTextLength counts UTF-16 units, as the deck does.
	maxTextLength = 1000
)

// problemKind has the same values as the deck's validator. testdata/macros.json checks both.
type problemKind string

const (
	problemNoSteps         problemKind = "noSteps"
	problemTooManySteps    problemKind = "tooManySteps"
	problemTooDeep         problemKind = "tooDeep"
	problemMissingEnd      problemKind = "missingEnd"
	problemElseWithoutIf   problemKind = "elseWithoutIf"
	problemDuplicateElse   problemKind = "duplicateElse"
	problemEndWithoutIf    problemKind = "endWithoutIf"
	problemEmptyShortcut   problemKind = "emptyShortcut"
	problemEmptyText       problemKind = "emptyText"
	problemEmptyCondition  problemKind = "emptyCondition"
	problemInvalidShortcut problemKind = "invalidShortcut"
	problemTextTooLong     problemKind = "textTooLong"
	problemInvalidPause    problemKind = "invalidPause"
	problemNestedMacro     problemKind = "nestedMacro"
	// problemMalformedStep is a step that the deck's schema rejects.
	problemMalformedStep problemKind = "malformedStep"
)

type problem struct {
	Kind      problemKind
	StepIndex int
}

// validateSteps returns CodeInvalid with the first problem of steps, or nil.
func validateSteps(steps []step) error {
	if problems := listProblems(steps); len(problems) > 0 {
		return protocol.Errorf(protocol.CodeInvalid, "macro has problem %s at step index %d", problems[0].Kind, problems[0].StepIndex)
	}
	return nil
}

// listProblems returns every problem of steps, in step order.
func listProblems(steps []step) []problem {
	problems := listBlockProblems(steps)
	for index, current := range steps {
		if kind := findContentProblem(current); kind != "" {
			problems = append(problems, problem{kind, index})
		}
	}
	if len(steps) == 0 {
		problems = append(problems, problem{problemNoSteps, 0})
	}
	if len(steps) > maxStepCount {
		problems = append(problems, problem{problemTooManySteps, maxStepCount})
	}
	slices.SortStableFunc(problems, func(first, second problem) int { return first.StepIndex - second.StepIndex })
	return problems
}

func listBlockProblems(steps []step) (problems []problem) {
	type block struct {
		ifIndex int
		hasElse bool
	}
	var openBlocks []block
	for index, current := range steps {
		switch depth := len(openBlocks); {
		case current.Type == stepIf:
			openBlocks = append(openBlocks, block{ifIndex: index})
			if depth >= maxNestingDepth {
				problems = append(problems, problem{problemTooDeep, index})
			}
		case current.Type == stepElse && depth == 0:
			problems = append(problems, problem{problemElseWithoutIf, index})
		case current.Type == stepElse && openBlocks[depth-1].hasElse:
			problems = append(problems, problem{problemDuplicateElse, index})
		case current.Type == stepElse:
			openBlocks[depth-1].hasElse = true
		case current.Type == stepEnd && depth == 0:
			problems = append(problems, problem{problemEndWithoutIf, index})
		case current.Type == stepEnd:
			openBlocks = openBlocks[:depth-1]
		}
	}
	for _, openBlock := range openBlocks {
		problems = append(problems, problem{problemMissingEnd, openBlock.ifIndex})
	}
	return problems
}

// findContentProblem returns "" for a valid step.
func findContentProblem(current step) problemKind {
	switch current.Type {
	case stepKey:
		return findShortcutProblem(current.Value)
	case stepText:
		return findTextProblem(current.Value)
	case stepIf:
		return findConditionProblem(current.Condition)
	case stepPause:
		if current.PauseMilliseconds < 0 || current.PauseMilliseconds > maxPauseMilliseconds {
			return problemInvalidPause
		}
		return ""
	case stepAction:
		return findActionProblem(current.Action)
	case stepElse, stepEnd:
		return ""
	default:
		return problemMalformedStep
	}
}

func findShortcutProblem(shortcut string) problemKind {
	if strings.TrimSpace(shortcut) == "" {
		return problemEmptyShortcut
	}
	if _, err := keyboard.ParseShortcut(shortcut); err != nil {
		return problemInvalidShortcut
	}
	return ""
}

func findTextProblem(text string) problemKind {
	if text == "" {
		return problemEmptyText
	}
	if len(utf16.Encode([]rune(text))) > maxTextLength {
		return problemTextTooLong
	}
	return ""
}

func findConditionProblem(stepCondition condition) problemKind {
	if stepCondition.Field != fieldFrontApp && stepCondition.Field != fieldToggle {
		return problemMalformedStep
	}
	if strings.TrimSpace(stepCondition.Equals) == "" {
		return problemEmptyCondition
	}
	return ""
}

func findActionProblem(action protocol.Action) problemKind {
	switch action.Kind {
	case "":
		return problemMalformedStep
	case actionKind:
		return problemNestedMacro
	default:
		return ""
	}
}
