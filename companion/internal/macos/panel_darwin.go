package macos

import (
	"runtime"

	"maccontrolpad/companion/internal/macos/native"
)

const (
	panelWidth  = 400
	panelHeight = 170
	panelMargin = 24

	styleTitled        = 1 << 0
	styleClosable      = 1 << 1
	styleNonactivating = 1 << 7
	backingBuffered    = 2
	levelFloating      = 3

	behaviorAllSpaces           = 1 << 0
	behaviorFullScreenAuxiliary = 1 << 8
)

// alignmentCenter is NSTextAlignmentCenter, whose value depends on the processor.
var alignmentCenter = map[string]int{"arm64": 1, "amd64": 2}[runtime.GOARCH]

var (
	panelClass      = native.DeclareClass(native.AppKit, "NSPanel")
	allocatePanel   = native.DeclareClassMethod[func() native.ID](panelClass, "alloc")
	initializePanel = native.DeclareMethod[func(
		panel native.ID, content native.Rect, style, backing int, isDeferred bool,
	) native.ID](panelClass, "initWithContentRect:styleMask:backing:defer:")
	setPanelTitle         = native.DeclareMethod[func(panel, title native.ID)](panelClass, "setTitle:")
	setPanelLevel         = native.DeclareMethod[func(panel native.ID, level int)](panelClass, "setLevel:")
	setCollectionBehavior = native.DeclareMethod[func(panel native.ID, behavior int)](panelClass, "setCollectionBehavior:")
	setHidesOnDeactivate  = native.DeclareMethod[func(native.ID, bool)](panelClass, "setHidesOnDeactivate:")
	setReleasedWhenClosed = native.DeclareMethod[func(native.ID, bool)](panelClass, "setReleasedWhenClosed:")
	getContentView        = native.DeclareMethod[func(native.ID) native.ID](panelClass, "contentView")
	centerPanel           = native.DeclareMethod[func(native.ID)](panelClass, "center")
	orderPanelFront       = native.DeclareMethod[func(native.ID)](panelClass, "orderFrontRegardless")
	orderPanelOut         = native.DeclareMethod[func(panel, sender native.ID)](panelClass, "orderOut:")

	textFieldClass    = native.DeclareClass(native.AppKit, "NSTextField")
	createLabel       = native.DeclareClassMethod[func(text native.ID) native.ID](textFieldClass, "wrappingLabelWithString:")
	setLabelText      = native.DeclareMethod[func(label, text native.ID)](textFieldClass, "setStringValue:")
	setLabelFont      = native.DeclareMethod[func(label, font native.ID)](textFieldClass, "setFont:")
	setLabelAlignment = native.DeclareMethod[func(label native.ID, alignment int)](textFieldClass, "setAlignment:")
	setLabelFrame     = native.DeclareMethod[func(label native.ID, frame native.Rect)](textFieldClass, "setFrame:")
	setUsesFrame      = native.DeclareMethod[func(native.ID, bool)](textFieldClass, "setTranslatesAutoresizingMaskIntoConstraints:")

	addSubview    = native.DeclareMethod[func(view, subview native.ID)](native.DeclareClass(native.AppKit, "NSView"), "addSubview:")
	getSystemFont = native.DeclareClassMethod[func(size float64) native.ID](native.DeclareClass(native.AppKit, "NSFont"), "systemFontOfSize:")
)

// messagePanel is a floating window with a headline and a detail. It is visible over full-screen apps,
// takes no focus and blocks nothing. Only the main thread uses its fields.
type messagePanel struct {
	headlineFontSize float64

	window, headline, detail native.ID
}

func (p *messagePanel) showMessage(headline, detail string) {
	native.PostToMainThread(func() error {
		if p.window == 0 {
			p.createWindow()
		}
		setLabelText(p.headline, native.CreateString(headline))
		setLabelText(p.detail, native.CreateString(detail))
		centerPanel(p.window)
		orderPanelFront(p.window)
		return nil
	})
}

func (p *messagePanel) hideMessage() {
	native.PostToMainThread(func() error {
		orderPanelOut(p.window, 0)
		return nil
	})
}

func (p *messagePanel) createWindow() {
	content := native.Rect{Width: panelWidth, Height: panelHeight}
	p.window = initializePanel(allocatePanel(), content, styleTitled|styleClosable|styleNonactivating, backingBuffered, false)
	setPanelTitle(p.window, native.CreateString(AppName))
	setPanelLevel(p.window, levelFloating)
	setCollectionBehavior(p.window, behaviorAllSpaces|behaviorFullScreenAuxiliary)
	setHidesOnDeactivate(p.window, false)
	setReleasedWhenClosed(p.window, false)

	// A view's origin is its lower left corner.
	const labelWidth = panelWidth - 2*panelMargin
	p.headline = p.addLabel(p.headlineFontSize, native.Rect{X: panelMargin, Y: 80, Width: labelWidth, Height: p.headlineFontSize * 1.25})
	p.detail = p.addLabel(13, native.Rect{X: panelMargin, Y: 16, Width: labelWidth, Height: 54})
}

func (p *messagePanel) addLabel(fontSize float64, frame native.Rect) native.ID {
	label := createLabel(native.CreateString(""))
	setLabelFont(label, getSystemFont(fontSize))
	setLabelAlignment(label, alignmentCenter)
	setUsesFrame(label, true)
	setLabelFrame(label, frame)
	addSubview(getContentView(p.window), label)
	return label
}
