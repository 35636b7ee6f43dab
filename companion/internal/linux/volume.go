package linux

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/jfreymuth/pulse"
	"github.com/jfreymuth/pulse/proto"

	"maccontrolpad/companion/internal/volume"
)

const (
	defaultSinkName = "@DEFAULT_SINK@"
	maxLevel        = 100
	volumePerLevel  = float64(proto.VolumeNorm) / maxLevel
)

// Volume is a volume.Driver for PulseAudio and PipeWire. It connects on first use, and its client
// gives each request a timeout of one second.
type Volume struct {
	client *pulse.Client
}

// ReadVolume implements volume.Driver. The level is that of the loudest channel.
func (v *Volume) ReadVolume(context.Context) (volume.Status, error) {
	sink, err := v.readSink()
	if err != nil {
		return volume.Status{}, err
	}
	level := math.Round(float64(slices.Max(sink.ChannelVolumes)) / volumePerLevel)
	return volume.Status{Level: min(int(level), maxLevel), IsMuted: sink.Mute}, nil
}

// SetLevel implements volume.Driver. It keeps the balance between the channels.
func (v *Volume) SetLevel(_ context.Context, level int) error {
	sink, err := v.readSink()
	if err != nil {
		return err
	}
	loudestVolume := slices.Max(sink.ChannelVolumes)
	for index, channelVolume := range sink.ChannelVolumes {
		share := 1.0
		if loudestVolume > 0 {
			share = float64(channelVolume) / float64(loudestVolume)
		}
		sink.ChannelVolumes[index] = uint32(math.Round(share * float64(level) * volumePerLevel))
	}
	return v.sendRequest(&proto.SetSinkVolume{SinkIndex: proto.Undefined, SinkName: sink.SinkName, ChannelVolumes: sink.ChannelVolumes}, nil)
}

// SetMuted implements volume.Driver.
func (v *Volume) SetMuted(_ context.Context, isMuted bool) error {
	return v.sendRequest(&proto.SetSinkMute{SinkIndex: proto.Undefined, SinkName: defaultSinkName, Mute: isMuted}, nil)
}

func (v *Volume) readSink() (sink proto.GetSinkInfoReply, err error) {
	err = v.sendRequest(&proto.GetSinkInfo{SinkIndex: proto.Undefined, SinkName: defaultSinkName}, &sink)
	return sink, err
}

// sendRequest drops the connection after a failure, so that the next call reaches a restarted server.
func (v *Volume) sendRequest(request proto.RequestArgs, reply proto.Reply) (err error) {
	if v.client == nil {
		if v.client, err = pulse.NewClient(pulse.ClientApplicationName("Mac Control Pad")); err != nil {
			return fmt.Errorf("connect to the sound server: %w", err)
		}
	}
	if err := v.client.RawRequest(request, reply); err != nil {
		v.client.Close()
		v.client = nil
		return fmt.Errorf("send %T: %w", request, err)
	}
	return nil
}
