package macro

import (
	"encoding/json"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// validationCase is a row of testdata/macros.json, which the deck's validator also passes.
type validationCase struct {
	Name  string
	Steps []step
	// StepRepeatCount repeats Steps, and TextRepeatCount repeats the value of each text step.
	StepRepeatCount  int
	TextRepeatCount  int
	ExpectedProblems []problem
}

func (c validationCase) expandSteps() []step {
	steps := slices.Repeat(c.Steps, max(c.StepRepeatCount, 1))
	for index, current := range steps {
		if current.Type == stepText {
			steps[index].Value = strings.Repeat(current.Value, max(c.TextRepeatCount, 1))
		}
	}
	return steps
}

func TestListProblemsPassesTheSharedTable(t *testing.T) {
	encoded, err := os.ReadFile("testdata/macros.json")
	require.NoError(t, err)
	var testCases []validationCase
	require.NoError(t, json.Unmarshal(encoded, &testCases))
	require.NotEmpty(t, testCases)

	for _, testCase := range testCases {
		t.Run(testCase.Name, func(t *testing.T) {
			actual := append([]problem{}, listProblems(testCase.expandSteps())...)

			require.Equal(t, testCase.ExpectedProblems, actual)
		})
	}
}

func TestListProblemsReportsMalformedSteps(t *testing.T) {
	for name, steps := range map[string][]step{
		"unknown type":            {{Type: "loop"}},
		"unknown condition field": {{Type: stepIf, Condition: condition{Field: "weekday", Equals: "Monday"}}, {Type: stepEnd}},
		"missing action":          {{Type: stepAction}},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, []problem{{problemMalformedStep, 0}}, listProblems(steps))
		})
	}
}
