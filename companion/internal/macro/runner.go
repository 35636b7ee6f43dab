package macro

import (
	"context"
	"encoding/json"
	"slices"
	"strings"
	"sync"
	"time"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/protocol"
)

// codeAlreadyRunning answers a macro whose previous run has not ended.
const codeAlreadyRunning protocol.ErrorCode = "alreadyRunning"

const (
	// obsStartTimeout is how long after a launch step an OBS step waits for OBS to accept requests.
	obsStartTimeout  = 20 * time.Second
	obsRetryInterval = 250 * time.Millisecond
)

type stepMessage struct {
	Type      string `json:"t"`
	ID        string `json:"id"`
	StepIndex int    `json:"stepIndex"`
}

// Runner runs the macros of all decks.
type Runner struct {
	Engine   *action.Engine
	Keyboard *keyboard.Keyboard
	// ReadFrontApp is called at each step that has a frontApp condition.
	ReadFrontApp func() apps.App

	runningMacroIDs sync.Map
}

// RegisterActions adds the "macro" action kind to r.Engine. The engine guards and times each step,
// so the macro as a whole has no guard and no timeout.
func (r *Runner) RegisterActions() {
	action.Register(r.Engine, actionKind, action.Executor[payload]{
		Class:   action.ClassBackground,
		Timeout: action.NoTimeout,
		Run:     r.runMacro,
	})
}

func (r *Runner) runMacro(ctx context.Context, macro payload) error {
	if err := validateSteps(macro.Steps); err != nil {
		return err
	}
	if macro.MacroID != "" {
		if _, isRunning := r.runningMacroIDs.LoadOrStore(macro.MacroID, true); isRunning {
			return protocol.Errorf(codeAlreadyRunning, "macro %q is running", macro.MacroID)
		}
		defer r.runningMacroIDs.Delete(macro.MacroID)
	}
	var obsDeadline time.Time
	for index := 0; index < len(macro.Steps); index = r.findNextIndex(macro, index) {
		if err := ctx.Err(); err != nil {
			return err
		}
		startedAt := time.Now()
		reportStep(ctx, index)
		if err := r.runStep(ctx, macro.Steps[index], startedAt, obsDeadline); err != nil {
			return err
		}
		if macro.Steps[index].Action.Kind == "launch" {
			obsDeadline = time.Now().Add(obsStartTimeout)
		}
	}
	return nil
}

// findNextIndex returns the step that follows the one at index. An else is reached only when its
// branch runs, which is how the deck learns the result of a condition.
func (r *Runner) findNextIndex(macro payload, index int) int {
	steps := macro.Steps
	if steps[index].Type == stepIf && !r.evaluateCondition(steps[index].Condition, macro.ActiveToggles) {
		return findBranchEnd(steps, index)
	}
	if index+1 < len(steps) && steps[index+1].Type == stepElse {
		return findBranchEnd(steps, index+1)
	}
	return index + 1
}

func (r *Runner) evaluateCondition(stepCondition condition, activeToggles []string) bool {
	if stepCondition.Field == fieldFrontApp {
		return apps.MatchBundleID(stepCondition.Equals, r.ReadFrontApp().BundleID)
	}
	return slices.ContainsFunc(activeToggles, func(toggleName string) bool {
		return slices.EqualFunc(strings.Fields(toggleName), strings.Fields(stepCondition.Equals), strings.EqualFold)
	})
}

// runStep measures a pause from startedAt, so that reporting the step does not lengthen it.
func (r *Runner) runStep(ctx context.Context, current step, startedAt, obsDeadline time.Time) error {
	switch current.Type {
	case stepKey:
		return r.tapShortcut(ctx, current.Value)
	case stepText:
		return r.typeText(ctx, current.Value)
	case stepPause:
		return waitUntil(ctx, startedAt.Add(time.Duration(current.PauseMilliseconds)*time.Millisecond))
	case stepAction:
		return r.runAction(ctx, current.Action, obsDeadline)
	default:
		return nil
	}
}

// runAction retries an OBS action until obsDeadline, because OBS shows its window before it accepts requests.
func (r *Runner) runAction(ctx context.Context, requested protocol.Action, obsDeadline time.Time) error {
	for {
		err := r.Engine.Run(ctx, requested)
		isOBSMissing := requested.Kind == "scene" && err != nil && protocol.ClassifyError(err) == protocol.CodeNotRunning
		if !isOBSMissing || !time.Now().Before(obsDeadline) {
			return err
		}
		if err := waitUntil(ctx, time.Now().Add(obsRetryInterval)); err != nil {
			return err
		}
	}
}

func (r *Runner) tapShortcut(ctx context.Context, shortcut string) error {
	encoded, err := json.Marshal(map[string]string{"keys": shortcut})
	if err != nil {
		return err
	}
	return r.Engine.Run(ctx, protocol.Action{Kind: "shortcut", Payload: encoded})
}

func (r *Runner) typeText(ctx context.Context, text string) error {
	if err := r.Engine.GuardInput(ctx); err != nil {
		return err
	}
	return r.Keyboard.TypeText(ctx, text)
}

func reportStep(ctx context.Context, stepIndex int) {
	if invocation, found := action.GetInvocation(ctx); found {
		invocation.Session.Send(stepMessage{Type: "macroStep", ID: invocation.ID, StepIndex: stepIndex})
	}
}

func waitUntil(ctx context.Context, deadline time.Time) error {
	select {
	case <-time.After(time.Until(deadline)):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
