package appcommand

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"math"
	"strconv"
	"sync/atomic"

	"golang.org/x/sync/semaphore"

	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/state"
)

// PhotoshopBundleID is the same in every version, unlike the app's name.
const PhotoshopBundleID = "com.adobe.Photoshop"

const (
	photoshopKeyPrefix = "photoshop."
	// maxStepCount bounds the time that one script spends repeating a command.
	maxStepCount = 100
)

//go:embed photoshop.jsxinc
var photoshopScript string

// PhotoshopDriver is the operating system's scripting connection to Photoshop.
type PhotoshopDriver interface {
	IsRunning() bool
	// IsScriptingGranted reports whether RunScript can succeed without a prompt. It never prompts.
	IsScriptingGranted(ctx context.Context) bool
	// RunScript returns the value of an ExtendScript program, which reads arguments from "arguments".
	RunScript(ctx context.Context, source string, arguments []string) (string, error)
}

// Publisher replaces the state values whose keys start with keyPrefix.
type Publisher func(keyPrefix string, values state.Values)

// scriptCall holds the arguments of photoshopScript.
type scriptCall struct {
	command   string
	operation string
	amount    int
}

type scriptReply struct {
	Values map[string]int `json:"values"`
	// Missing names what the command needed and did not find, such as "Document".
	Missing string `json:"missing"`
}

var valueRanges = map[string]struct{ minimum, maximum int }{
	"brushSize":     {1, 5000},
	"brushHardness": {0, 100},
	"brushOpacity":  {1, 100},
	"brushFlow":     {1, 100},
	"layerOpacity":  {0, 100},
}

var keyCalls = map[string]scriptCall{
	"newLayer":         {"newLayer", "repeat", 1},
	"duplicateLayer":   {"duplicateLayer", "repeat", 1},
	"selectLayerAbove": {"selectLayer", "repeat", 1},
	"selectLayerBelow": {"selectLayer", "repeat", -1},
	"zoomToFit":        {"zoomToFit", "repeat", 1},
}

// Photoshop runs one fixed script, and publishes the values that each run reports.
type Photoshop struct {
	driver        PhotoshopDriver
	publishValues Publisher
	getFrontApp   func() apps.App

	// scriptSlot serializes scripts, so that a slow poll cannot overwrite a newer value.
	scriptSlot *semaphore.Weighted
	// isCurrent is true while the published values came from a script and cannot have changed.
	isCurrent         atomic.Bool
	boundSessionCount atomic.Int32
	pollSignals       chan struct{}
}

// NewPhotoshop returns a Photoshop whose values are unknown.
func NewPhotoshop(driver PhotoshopDriver, publishValues Publisher, getFrontApp func() apps.App) *Photoshop {
	return &Photoshop{
		driver:        driver,
		publishValues: publishValues,
		getFrontApp:   getFrontApp,
		scriptSlot:    semaphore.NewWeighted(1),
		pollSignals:   make(chan struct{}, 1),
	}
}

func takesValues(request payload) bool {
	_, hasRange := valueRanges[request.Command]
	return request.App == appPhotoshop && hasRange
}

func (p *Photoshop) runCommand(ctx context.Context, request payload) error {
	call, exists := keyCalls[request.Command]
	if request.App != appPhotoshop || !exists {
		return refuseCommand(request, "run")
	}
	return p.callScript(ctx, call)
}

func (p *Photoshop) adjustValue(ctx context.Context, request payload, delta int) error {
	switch {
	case takesValues(request):
		return p.callScript(ctx, scriptCall{request.Command, "adjust", delta})
	case request.App == appPhotoshop && (request.Command == "selectLayer" || request.Command == "zoom"):
		return p.callScript(ctx, scriptCall{request.Command, "repeat", max(-maxStepCount, min(delta, maxStepCount))})
	default:
		return refuseCommand(request, "adjust")
	}
}

func (p *Photoshop) setValue(ctx context.Context, request payload, value float64) error {
	if !takesValues(request) {
		return refuseCommand(request, "value")
	}
	limits := valueRanges[request.Command]
	value = max(float64(limits.minimum), min(value, float64(limits.maximum)))
	return p.callScript(ctx, scriptCall{request.Command, "set", int(math.Round(value))})
}

func (p *Photoshop) callScript(ctx context.Context, call scriptCall) error {
	if err := p.scriptSlot.Acquire(ctx, 1); err != nil {
		return err
	}
	defer p.scriptSlot.Release(1)

	reply, err := p.runScript(ctx, call)
	values := state.Values{}
	for command, value := range reply.Values {
		values[photoshopKeyPrefix+command] = value
	}
	p.publishValues(photoshopKeyPrefix, values)
	p.isCurrent.Store(err == nil && !p.isInFront())
	if reply.Missing != "" {
		return protocol.Errorf(protocol.CodeNotFound, "%s", reply.Missing)
	}
	return err
}

func (p *Photoshop) runScript(ctx context.Context, call scriptCall) (scriptReply, error) {
	// A script would launch Photoshop.
	if !p.driver.IsRunning() {
		return scriptReply{}, protocol.Errorf(protocol.CodeNotRunning, "Photoshop")
	}
	limits := valueRanges[call.command]
	output, err := p.driver.RunScript(ctx, photoshopScript, []string{
		call.command, call.operation, strconv.Itoa(call.amount), strconv.Itoa(limits.minimum), strconv.Itoa(limits.maximum),
	})
	if err != nil {
		return scriptReply{}, err
	}
	var reply scriptReply
	if err := json.Unmarshal([]byte(output), &reply); err != nil {
		return scriptReply{}, fmt.Errorf("decode Photoshop reply %q: %w", output, err)
	}
	return reply, nil
}

func (p *Photoshop) isInFront() bool {
	return apps.MatchBundleID(PhotoshopBundleID, p.getFrontApp().BundleID)
}
