package macos

import (
	"errors"
	"unicode/utf16"

	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/macos/native"
)

const (
	keyActionDisplay     = 3
	optionNoDeadKeys     = 1
	maxTranslationLength = 4
)

var (
	copyCurrentLayout = native.DeclareFunction[func() native.ID](native.Carbon, "TISCopyCurrentKeyboardLayoutInputSource")
	copyLatinLayout   = native.DeclareFunction[func() native.ID](native.Carbon, "TISCopyCurrentASCIICapableKeyboardLayoutInputSource")
	getSourceProperty = native.DeclareFunction[func(source, key native.ID) native.ID](native.Carbon, "TISGetInputSourceProperty")
	getSourceIDKey    = native.DeclareConstant(native.Carbon, "kTISPropertyInputSourceID")
	getLayoutDataKey  = native.DeclareConstant(native.Carbon, "kTISPropertyUnicodeKeyLayoutData")
	getKeyboardType   = native.DeclareFunction[func() uint8](native.Carbon, "LMGetKbdType")
	translateKeyCode  = native.DeclareFunction[func(
		layout *byte, code, action uint16, modifierState, keyboardType, options uint32,
		deadKeyState *uint32, capacity int, length *int, units *uint16,
	) int32](native.Carbon, "UCKeyTranslate")
)

type layoutKey struct {
	sourceID     string
	keyboardType uint8
}

// ReadLayout implements keyboard.Driver.
func (k *Keyboard) ReadLayout() (layout keyboard.Layout, err error) {
	err = runKeyboardOperation(func() error {
		layout = k.convertInputSource(native.Autorelease(copyCurrentLayout()))
		layout.Latin = k.convertInputSource(native.Autorelease(copyLatinLayout())).Base
		if len(layout.Base) == 0 && len(layout.Latin) == 0 {
			return errors.New("the current input source has no keyboard layout data")
		}
		return nil
	})
	return layout, err
}

func (k *Keyboard) convertInputSource(source native.ID) keyboard.Layout {
	if source == 0 {
		return keyboard.Layout{}
	}
	key := layoutKey{sourceID: native.ReadString(getSourceProperty(source, getSourceIDKey())), keyboardType: getKeyboardType()}
	if layout, isCached := k.layouts[key]; isCached {
		return layout
	}
	layoutData := native.GetDataBytes(getSourceProperty(source, getLayoutDataKey()))
	if layoutData == nil {
		return keyboard.Layout{}
	}
	k.layouts[key] = buildLayout(createKeyTranslator(layoutData, uint32(key.keyboardType)))
	return k.layouts[key]
}

func createKeyTranslator(layoutData *byte, keyboardType uint32) keyTranslator {
	units := make([]uint16, maxTranslationLength)
	return func(code uint16, modifierState uint32) string {
		var deadKeyState uint32
		var length int
		status := translateKeyCode(layoutData, code, keyActionDisplay, modifierState, keyboardType, optionNoDeadKeys, &deadKeyState, len(units), &length, &units[0])
		if status != 0 {
			return ""
		}
		return string(utf16.Decode(units[:length]))
	}
}
