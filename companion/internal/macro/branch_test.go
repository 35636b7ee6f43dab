package macro

import (
	"math/rand/v2"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

// macroGenerator builds a random valid macro as a tree, and notes the texts that it must type.
type macroGenerator struct {
	random        *rand.Rand
	steps         []step
	expectedTexts []string
}

func (g *macroGenerator) addText(isReached bool) {
	text := strconv.Itoa(len(g.steps))
	g.steps = append(g.steps, step{Type: stepText, Value: text})
	if isReached {
		g.expectedTexts = append(g.expectedTexts, text)
	}
}

func (g *macroGenerator) addBranch(depth int, isReached bool) {
	for range g.random.IntN(3) {
		if depth < maxNestingDepth && g.random.IntN(3) > 0 {
			g.addBlock(depth, isReached)
		} else {
			g.addText(isReached)
		}
	}
}

func (g *macroGenerator) addBlock(depth int, isReached bool) {
	isTrue := g.random.IntN(2) == 0
	g.steps = append(g.steps, step{Type: stepIf, Condition: condition{Field: fieldToggle, Equals: strconv.FormatBool(isTrue)}})
	g.addBranch(depth+1, isReached && isTrue)
	if g.random.IntN(2) == 0 {
		g.steps = append(g.steps, step{Type: stepElse})
		g.addBranch(depth+1, isReached && !isTrue)
	}
	g.steps = append(g.steps, step{Type: stepEnd})
}

func TestNestedBlocksRunOnlyTheirSelectedBranches(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 500 {
		generator := macroGenerator{random: random}
		generator.addBlock(0, true)
		generator.addText(true)
		desktop := &fakeDesktop{}

		err := newTestRunner(desktop).runMacro(t.Context(), payload{Steps: generator.steps, ActiveToggles: []string{"true"}})

		require.NoError(t, err)
		require.Equal(t, generator.expectedTexts, desktop.listEvents(), "steps: %v", generator.steps)
	}
}
