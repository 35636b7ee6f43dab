// Package pairing issues pairing codes and stores the decks that have paired.
package pairing

import (
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

const (
	registryFileName = "pairings.json"
	// lockoutAttemptCount bounds an attacker's chance per lockout to about 1 in 100,000.
	lockoutAttemptCount = 10
)

// Device is a paired deck.
type Device struct {
	PairingID string            `json:"pairingId"`
	Name      string            `json:"name"`
	PairToken protocol.HexBytes `json:"pairToken"`
	PairedAt  time.Time         `json:"pairedAt"`
}

type registryData struct {
	ComputerID              string   `json:"computerId"`
	UnconfirmedAttemptCount int      `json:"unconfirmedAttemptCount"`
	Devices                 []Device `json:"devices"`
}

// Registry is the persistent identity of the computer, its paired decks and the lockout counter.
type Registry struct {
	directory *storage.Directory

	mutex     sync.Mutex
	data      registryData
	listeners []func()
}

// OpenRegistry loads the registry, and creates the computer's id on first use.
func OpenRegistry(directory *storage.Directory) (*Registry, error) {
	registry := &Registry{directory: directory}
	if err := directory.Read(registryFileName, &registry.data); err != nil {
		return nil, err
	}
	if registry.data.ComputerID != "" {
		return registry, nil
	}
	return registry, registry.update(func(data *registryData) { data.ComputerID = uuid.NewString() })
}

// OnChange registers a listener that runs after each saved change.
func (r *Registry) OnChange(listener func()) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.listeners = append(r.listeners, listener)
}

// ComputerID returns the id by which decks recognize this computer at any address.
func (r *Registry) ComputerID() string {
	return r.copyData().ComputerID
}

// ListDevices returns the paired decks, oldest first.
func (r *Registry) ListDevices() []Device {
	return r.copyData().Devices
}

// FindDevice returns the deck that paired with pairingID.
func (r *Registry) FindDevice(pairingID string) (device Device, found bool) {
	for _, device := range r.ListDevices() {
		if device.PairingID == pairingID {
			return device, true
		}
	}
	return Device{}, false
}

// RenameDevice stores the name that a deck reported.
func (r *Registry) RenameDevice(pairingID, name string) error {
	return r.update(func(data *registryData) {
		for index := range data.Devices {
			if data.Devices[index].PairingID == pairingID {
				data.Devices[index].Name = name
			}
		}
	})
}

// RemoveDevice deletes a deck's pair token.
func (r *Registry) RemoveDevice(pairingID string) error {
	return r.update(func(data *registryData) {
		data.Devices = slices.DeleteFunc(data.Devices, func(device Device) bool { return device.PairingID == pairingID })
	})
}

// IsLocked reports whether too many unconfirmed attempts have disabled pairing.
func (r *Registry) IsLocked() bool {
	return r.copyData().UnconfirmedAttemptCount >= lockoutAttemptCount
}

// UnlockPairing re-enables pairing. Only the computer's user may cause this call.
func (r *Registry) UnlockPairing() error {
	return r.update(func(data *registryData) { data.UnconfirmedAttemptCount = 0 })
}

func (r *Registry) recordAttempt() error {
	return r.update(func(data *registryData) { data.UnconfirmedAttemptCount++ })
}

func (r *Registry) confirmAttempt(device Device) error {
	return r.update(func(data *registryData) {
		data.UnconfirmedAttemptCount = max(data.UnconfirmedAttemptCount-1, 0)
		data.Devices = append(data.Devices, device)
	})
}

func (r *Registry) copyData() registryData {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.data.clone()
}

// update applies change to a copy, and adopts the copy only after it is on disk.
func (r *Registry) update(change func(*registryData)) error {
	r.mutex.Lock()
	changed := r.data.clone()
	change(&changed)
	if err := r.directory.Write(registryFileName, changed); err != nil {
		r.mutex.Unlock()
		return err
	}
	r.data = changed
	listeners := slices.Clone(r.listeners)
	r.mutex.Unlock()

	for _, listener := range listeners {
		listener()
	}
	return nil
}

func (d registryData) clone() registryData {
	d.Devices = slices.Clone(d.Devices)
	return d
}
