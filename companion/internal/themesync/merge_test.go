package themesync

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

var original = record{ID: "theme-1", Version: 1, SavedBy: "phone", Design: map[string]any{"name": "Original"}}

// saveEdit returns the version after base, as the app creates it.
func saveEdit(base record, installationID, name string) record {
	seenVersions := map[string]int64{}
	maps.Copy(seenVersions, base.SeenVersions)
	seenVersions[base.SavedBy] = base.Version
	return record{ID: base.ID, Version: base.Version + 1, SavedBy: installationID, SeenVersions: seenVersions, Design: map[string]any{"name": name}}
}

func saveDeletion(base record, installationID string) record {
	deletion := saveEdit(base, installationID, "")
	deletion.Design = nil
	return deletion
}

// describeThemes returns the sorted names of the records that are not deleted, with copies marked.
func describeThemes(records map[string]record) []string {
	names := []string{}
	for _, stored := range records {
		if stored.ConflictOf != "" {
			names = append(names, fmt.Sprint(stored.Design["name"], " (copy)"))
		} else if !stored.isDeleted() {
			names = append(names, fmt.Sprint(stored.Design["name"]))
		}
	}
	slices.Sort(names)
	return names
}

func mergeAll(versions ...record) map[string]record {
	records := map[string]record{}
	for _, version := range versions {
		insertRecord(records, version)
	}
	return records
}

func TestTwoVersionsMergeAlikeInEitherOrder(t *testing.T) {
	red := saveEdit(original, "phone", "Red")
	blue := saveEdit(original, "tablet", "Blue")
	deletion := saveDeletion(original, "tablet")
	for name, testCase := range map[string]struct {
		first, second record
		expected      []string
	}{
		"the higher version wins":              {original, blue, []string{"Blue"}},
		"a repeated version changes nothing":   {red, red, []string{"Red"}},
		"equal versions that differ are kept":  {red, blue, []string{"Blue (copy)", "Red"}},
		"a lower concurrent version is kept":   {red, saveEdit(blue, "tablet", "Navy"), []string{"Navy", "Red (copy)"}},
		"the same edit on two decks is one":    {red, saveEdit(original, "tablet", "Red"), []string{"Red"}},
		"cloned installations keep both edits": {red, saveEdit(original, "phone", "Blue"), []string{"Blue (copy)", "Red"}},
		"a deletion removes an older version":  {original, deletion, []string{}},
		"a deletion keeps a concurrent edit":   {red, deletion, []string{"Red (copy)"}},
		"an undone deletion restores":          {deletion, saveEdit(deletion, "tablet", "Original"), []string{"Original"}},
	} {
		t.Run(name, func(t *testing.T) {
			actual := mergeAll(testCase.first, testCase.second)

			require.Equal(t, testCase.expected, describeThemes(actual))
			require.Equal(t, actual, mergeAll(testCase.second, testCase.first))
		})
	}
}

func TestDeletedConflictCopyDoesNotReturn(t *testing.T) {
	red, blue := saveEdit(original, "phone", "Red"), saveEdit(original, "tablet", "Blue")

	actual := mergeAll(red, blue, saveDeletion(*createConflictCopy(blue), "phone"), blue)

	require.Equal(t, []string{"Red"}, describeThemes(actual))
}

func TestAncestorOfConflictCopyAddsNoSecondCopy(t *testing.T) {
	ruby := saveEdit(saveEdit(original, "phone", "Red"), "phone", "Ruby")
	blue := saveEdit(original, "tablet", "Blue")

	actual := mergeAll(ruby, saveEdit(blue, "tablet", "Navy"), blue)

	require.Equal(t, []string{"Navy (copy)", "Ruby"}, describeThemes(actual))
}

// syncDeck pushes every record of deck, then adopts the computer's.
func syncDeck(deck, computer map[string]record) {
	for _, id := range slices.Sorted(maps.Keys(deck)) {
		insertRecord(computer, deck[id])
	}
	maps.Copy(deck, computer)
}

func TestRandomEditsConvergeAndNoneIsLost(t *testing.T) {
	for seed := range uint64(200) {
		random := rand.New(rand.NewPCG(seed, 0))
		decks := []map[string]record{mergeAll(original), mergeAll(original), mergeAll(original)}
		computers := []map[string]record{{}, {}}
		// An edit may disappear only if a user has replaced or deleted it.
		expectedNames := map[any]bool{original.Design["name"]: true}

		for stepIndex := range 30 {
			deckIndex := random.IntN(len(decks))
			deck, installationID := decks[deckIndex], fmt.Sprint("deck-", deckIndex)
			base := deck[slices.Sorted(maps.Keys(deck))[random.IntN(len(deck))]]
			switch choice := random.IntN(8); {
			case choice < 3:
				syncDeck(deck, computers[random.IntN(len(computers))])
			case choice == 3:
				deck[base.ID] = saveDeletion(base, installationID)
				delete(expectedNames, base.Design["name"])
			default:
				name := fmt.Sprint("Edit ", stepIndex)
				deck[base.ID] = saveEdit(base, installationID, name)
				delete(expectedNames, base.Design["name"])
				expectedNames[name] = true
			}
		}
		for _, computer := range slices.Repeat(computers, 2) {
			for _, deck := range decks {
				syncDeck(deck, computer)
			}
		}

		for _, replica := range slices.Concat(decks, computers) {
			require.Equal(t, describeThemes(decks[0]), describeThemes(replica), "seed %d", seed)
		}
		for _, stored := range decks[0] {
			delete(expectedNames, stored.Design["name"])
		}
		require.Empty(t, expectedNames, "seed %d", seed)
	}
}
