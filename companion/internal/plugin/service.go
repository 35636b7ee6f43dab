package plugin

import (
	"context"
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"sync"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/state"
	"maccontrolpad/companion/internal/storage"
)

// Dependencies are the parts of the companion that plugins use.
type Dependencies struct {
	Hub      *link.Hub
	Engine   *action.Engine
	State    *state.Store
	TypeText func(ctx context.Context, text string) error
	// DataDirectory holds the installed plugins and nothing else.
	DataDirectory *storage.Directory
	// ImportDirectory is where users put the plugin files that they want to install.
	ImportDirectory string
	Transport       http.RoundTripper
}

// service answers the plugin messages of decks and performs "plugin" actions.
type service struct {
	Dependencies
	registry *registry
	// changeSignals restarts the state pollers after a plugin, a setting or a grant has changed.
	changeSignals chan struct{}
	// listMutex is held while sending the plugin list, so that decks receive the latest one last.
	listMutex sync.Mutex
}

type pluginsMessage struct {
	Type    string    `json:"t"`
	Plugins []summary `json:"plugins"`
}

type grantRequest struct {
	PluginID      string `json:"pluginId"`
	PermissionKey string `json:"permissionKey"`
	Host          string `json:"host"`
	IsGranted     bool   `json:"granted"`
}

type settingsRequest struct {
	PluginID string            `json:"pluginId"`
	Values   map[string]string `json:"values"`
}

type removeRequest struct {
	PluginID string `json:"pluginId"`
}

// Register adds plugins to the hub and the engine of dependencies. It reads no file.
func Register(dependencies Dependencies) {
	s := &service{
		Dependencies:  dependencies,
		registry:      &registry{directory: dependencies.DataDirectory},
		changeSignals: make(chan struct{}, 1),
	}
	s.registerActions()
	s.Hub.OnConnect(s.attachSession)
	s.Hub.RunWhileConnected(s.pollStates)
}

func (s *service) attachSession(session *link.Session) {
	sessionInstaller := &installer{service: s}
	link.HandleRequest(session, "pluginReview", sessionInstaller.reviewPlugin)
	link.HandleRequest(session, "pluginInstall", sessionInstaller.installPlugin)
	link.HandleRequest(session, "pluginGrant", s.setGrant)
	link.HandleRequest(session, "pluginSettings", s.setSettings)
	link.HandleRequest(session, "pluginRemove", s.removePlugin)
	session.HandleQuery("pluginExamples", func(context.Context, json.RawMessage) (any, error) { return listExamples() })
	session.HandleQuery("pluginFiles", func(context.Context, json.RawMessage) (any, error) { return s.listImportFiles() })
	s.sendList(session.Send)
}

func (s *service) setGrant(_ context.Context, request grantRequest) (any, error) {
	defer s.publishChange()
	return nil, s.registry.updateInstallation(request.PluginID, func(changed *installation) error {
		return changed.setGrant(request.PermissionKey, request.Host, request.IsGranted)
	})
}

// setSettings saves all of the values or none.
func (s *service) setSettings(_ context.Context, request settingsRequest) (any, error) {
	defer s.publishChange()
	return nil, s.registry.updateInstallation(request.PluginID, func(changed *installation) error {
		for _, key := range slices.Sorted(maps.Keys(request.Values)) {
			if err := changed.setSetting(key, request.Values[key]); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *service) removePlugin(_ context.Context, request removeRequest) (any, error) {
	defer s.publishChange()
	return nil, s.registry.removeInstallation(request.PluginID)
}

// publishChange runs before the request's result is sent, so a deck has the new list when its request completes.
func (s *service) publishChange() {
	s.sendList(s.Hub.Broadcast)
	sendSignal(s.changeSignals)
}

func (s *service) sendList(sendMessage func(message any)) {
	s.listMutex.Lock()
	defer s.listMutex.Unlock()
	sendMessage(pluginsMessage{Type: "plugins", Plugins: mapItems(s.registry.listInstallations(), (*installation).createSummary)})
}

// sendSignal does not block: a signal that is already pending covers this one.
func sendSignal(signals chan<- struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}
