package macos

import (
	"context"
	"fmt"
	"math"
	"time"

	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/volume"
)

const (
	audioSystemObject = 1
	// audioValueSize is the size of every property used here: a UInt32 or a Float32.
	audioValueSize = 4
)

// audioAddress is an AudioObjectPropertyAddress. Element 0 is the main element.
type audioAddress struct {
	selector, scope, element uint32
}

// audioProperty names a property by its four-character codes.
type audioProperty struct {
	selector, scope string
}

var (
	defaultOutputProperty = audioProperty{"dOut", "glob"}
	// mainVolumeProperty also covers a device that has only a volume for each channel.
	mainVolumeProperty = audioProperty{"vmvc", "outp"}
	muteProperty       = audioProperty{"mute", "outp"}
)

var (
	hasAudioProperty = native.DeclareFunction[func(object uint32, address *audioAddress) bool](native.CoreAudio, "AudioObjectHasProperty")
	getAudioProperty = native.DeclareFunction[func(
		object uint32, address *audioAddress, qualifierSize uint32, qualifier uintptr, size *uint32, value *uint32,
	) int32](native.CoreAudio, "AudioObjectGetPropertyData")
	setAudioProperty = native.DeclareFunction[func(
		object uint32, address *audioAddress, qualifierSize uint32, qualifier uintptr, size uint32, value *uint32,
	) int32](native.CoreAudio, "AudioObjectSetPropertyData")
)

// audioWorker exists because a Bluetooth device can block a call for seconds.
var audioWorker = newWorker(5 * time.Second)

// Volume implements volume.Driver.
type Volume struct{}

// ReadVolume implements volume.Driver.
func (Volume) ReadVolume(ctx context.Context) (volume.Status, error) {
	return callOutputDevice(ctx, func(device uint32) (volume.Status, error) {
		levelBits, err := mainVolumeProperty.readValue(device)
		muteValue, _ := muteProperty.readValue(device) // A device without a mute control is not muted.
		level := math.Round(float64(math.Float32frombits(levelBits)) * 100)
		return volume.Status{Level: int(level), IsMuted: muteValue != 0}, err
	})
}

// SetLevel implements volume.Driver.
func (Volume) SetLevel(ctx context.Context, level int) error {
	return writeOutputProperty(ctx, mainVolumeProperty, math.Float32bits(float32(level)/100))
}

// SetMuted implements volume.Driver.
func (Volume) SetMuted(ctx context.Context, isMuted bool) error {
	if isMuted {
		return writeOutputProperty(ctx, muteProperty, 1)
	}
	return writeOutputProperty(ctx, muteProperty, 0)
}

func writeOutputProperty(ctx context.Context, property audioProperty, value uint32) error {
	_, err := callOutputDevice(ctx, func(device uint32) (struct{}, error) { return struct{}{}, property.writeValue(device, value) })
	return err
}

// callOutputDevice looks the default device up for each call, because the user can change it.
func callOutputDevice[T any](ctx context.Context, call func(device uint32) (T, error)) (T, error) {
	return callBlocking(ctx, audioWorker, func() (value T, err error) {
		device, err := defaultOutputProperty.readValue(audioSystemObject)
		if err != nil {
			return value, err
		}
		return call(device)
	})
}

func (p audioProperty) readValue(object uint32) (value uint32, err error) {
	size := uint32(audioValueSize)
	err = p.accessValue(object, func(address *audioAddress) int32 { return getAudioProperty(object, address, 0, 0, &size, &value) })
	return value, err
}

func (p audioProperty) writeValue(object, value uint32) error {
	return p.accessValue(object, func(address *audioAddress) int32 {
		return setAudioProperty(object, address, 0, 0, audioValueSize, &value)
	})
}

func (p audioProperty) accessValue(object uint32, access func(*audioAddress) (status int32)) error {
	address := &audioAddress{selector: encodeFourCharacters(p.selector), scope: encodeFourCharacters(p.scope), element: 0}
	if !hasAudioProperty(object, address) {
		return protocol.Errorf(protocol.CodeUnsupported, "audio device %d has no property %q", object, p.selector)
	}
	if status := access(address); status != 0 {
		return fmt.Errorf("access property %q of audio device %d: status %d", p.selector, object, status)
	}
	return nil
}
