package x11

import (
	"errors"
	"fmt"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/xproto"
)

// xgb has no XKEYBOARD binding, and the core protocol cannot tell which of several layouts is active.
// These are the numbers and byte offsets of the five requests that are needed, from XKBproto.h.
const (
	xkbName = "XKEYBOARD"

	xkbUseExtension   = 0
	xkbSelectEvents   = 1
	xkbGetState       = 4
	xkbLatchLockState = 5
	xkbGetMap         = 8

	xkbCoreKeyboard     = 0x100
	xkbNewKeyboardEvent = 1 << 0
	xkbMapEvent         = 1 << 1
	xkbStateEvent       = 1 << 2
	xkbKeysymsComponent = 1 << 1
	xkbGroupComponent   = 1 << 4

	stateLockedModifiersOffset = 11
	stateGroupOffset           = 12
	mapFirstKeycodeOffset      = 17
	mapKeyCountOffset          = 20
	mapHeaderSize              = 40
	keyWidthOffset             = 5
	keyKeysymCountOffset       = 6
	keyHeaderSize              = 8
)

// xkbEvent reports that the keymap or the active group has changed.
type xkbEvent []byte

func (e xkbEvent) Bytes() []byte  { return e }
func (e xkbEvent) String() string { return xkbName + " event" }

var registerXKBEvent sync.Once

// xkbEventCount is global because xgb's table of event decoders is.
var xkbEventCount atomic.Uint64

// decodeXKBEvent runs before xgb delivers any later reply, which is not true of Display.dispatchEvents.
func decodeXKBEvent(encoded []byte) xgb.Event {
	xkbEventCount.Add(1)
	return xkbEvent(encoded)
}

type xkbExtension struct {
	connection *xgb.Conn
	opcode     byte
}

type keyboardState struct {
	// groupIndex selects one of the user's layouts.
	groupIndex   int
	isCapsLocked bool
	// eventCount includes every xkbEvent that the server sent before this state.
	eventCount uint64
}

// keySymbols holds a key's keysyms by group and then by shift level.
type keySymbols struct {
	keycode xproto.Keycode
	groups  [][]uint32
}

func openXKB(connection *xgb.Conn) (xkbExtension, error) {
	reply, err := xproto.QueryExtension(connection, uint16(len(xkbName)), xkbName).Reply()
	if err != nil {
		return xkbExtension{}, err
	}
	if !reply.Present {
		return xkbExtension{}, errors.New("the X server has no " + xkbName + " extension")
	}
	registerXKBEvent.Do(func() { xgb.NewEventFuncs[int(reply.FirstEvent)] = decodeXKBEvent })
	x := xkbExtension{connection: connection, opcode: reply.MajorOpcode}
	const majorVersion, minorVersion = 1, 0
	if _, err := x.sendRequest(xkbUseExtension, true, majorVersion, minorVersion).Reply(); err != nil {
		return x, err
	}
	return x, x.sendRequest(xkbSelectEvents, false,
		xkbCoreKeyboard, xkbNewKeyboardEvent|xkbMapEvent|xkbStateEvent, 0, xkbNewKeyboardEvent,
		xkbKeysymsComponent, xkbKeysymsComponent, xkbGroupComponent, xkbGroupComponent,
	).Check()
}

// sendRequest encodes fields, whose count must be even, after the request header.
func (x xkbExtension) sendRequest(minorOpcode byte, hasReply bool, fields ...uint16) *xgb.Cookie {
	request := make([]byte, wordSize+2*len(fields))
	request[0], request[1] = x.opcode, minorOpcode
	xgb.Put16(request[2:], uint16(len(request)/wordSize))
	for index, field := range fields {
		xgb.Put16(request[wordSize+2*index:], field)
	}
	cookie := x.connection.NewCookie(true, hasReply)
	x.connection.NewRequest(request, cookie)
	return cookie
}

func (x xkbExtension) readState() (keyboardState, error) {
	reply, err := x.sendRequest(xkbGetState, true, xkbCoreKeyboard, 0).Reply()
	if err != nil {
		return keyboardState{}, fmt.Errorf("read keyboard state: %w", err)
	}
	return keyboardState{
		groupIndex:   int(reply[stateGroupOffset]),
		isCapsLocked: reply[stateLockedModifiersOffset]&xproto.ModMaskLock != 0,
		eventCount:   xkbEventCount.Load(),
	}, nil
}

func (x xkbExtension) setCapsLock(isLocked bool) error {
	// The low byte selects the modifiers to change, and the high byte gives their new state.
	modifierLocks := uint16(xproto.ModMaskLock)
	if isLocked {
		modifierLocks |= xproto.ModMaskLock << 8
	}
	return x.sendRequest(xkbLatchLockState, false, xkbCoreKeyboard, modifierLocks, 0, 0, 0, 0).Check()
}

func (x xkbExtension) readSymbols() ([]keySymbols, error) {
	fields := [12]uint16{xkbCoreKeyboard, xkbKeysymsComponent}
	reply, err := x.sendRequest(xkbGetMap, true, fields[:]...).Reply()
	if err != nil {
		return nil, fmt.Errorf("read keymap: %w", err)
	}
	keys := make([]keySymbols, reply[mapKeyCountOffset])
	remainder := reply[mapHeaderSize:]
	for index := range keys {
		levelCount := max(int(remainder[keyWidthOffset]), 1)
		keySize := keyHeaderSize + wordSize*int(xgb.Get16(remainder[keyKeysymCountOffset:]))
		keys[index] = keySymbols{
			keycode: xproto.Keycode(int(reply[mapFirstKeycodeOffset]) + index),
			groups:  slices.Collect(slices.Chunk(decodeWords(remainder[keyHeaderSize:keySize]), levelCount)),
		}
		remainder = remainder[keySize:]
	}
	return keys, nil
}
