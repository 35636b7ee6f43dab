package obs

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/obstest"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/state"
)

var defaultScenes = []string{"Camera", "Screen", "Starting", "Be right back"}

// fixture is a deck, a client and a fake OBS.
type fixture struct {
	*linktest.Deck
	t          *testing.T
	obs        *obstest.Server
	linkServer *linktest.Server
}

func startFixture(t *testing.T, mode obstest.Mode) *fixture {
	t.Parallel()
	settingsDirectory := t.TempDir()
	server, err := obstest.Start(settingsDirectory, func(string, map[string]any) {})
	require.NoError(t, err)
	t.Cleanup(server.Close)
	server.SetMode(mode)

	engine, hub := action.NewEngine(), linktest.NewHub()
	client := NewClient(settingsDirectory, hub, state.NewStore(hub))
	client.RegisterActions(engine)
	hub.OnConnect(engine.Attach)
	hub.OnConnect(client.Attach)
	hub.RunWhileConnected(client.MaintainConnection)
	linkServer := linktest.StartServer(t, hub)
	f := &fixture{Deck: linkServer.ConnectDeck(t), t: t, obs: server, linkServer: linkServer}
	f.requireNoScenes()
	return f
}

func startConnectedFixture(t *testing.T) *fixture {
	f := startFixture(t, obstest.ModeRunning)
	f.requireScenes("Camera", defaultScenes)
	f.WaitForState("obs.streaming", false)
	return f
}

func (f *fixture) requireScenes(liveScene string, scenes []string) {
	f.t.Helper()
	expected, err := json.Marshal(map[string]any{"t": "scene", "live": liveScene, "scenes": scenes})
	require.NoError(f.t, err)
	require.JSONEq(f.t, string(expected), f.WaitForMessage("scene"))
}

func (f *fixture) requireNoScenes() {
	f.t.Helper()
	require.JSONEq(f.t, `{"t":"scene","live":null,"scenes":[]}`, f.WaitForMessage("scene"))
}

func TestConnectsWhenOBSStartsLater(t *testing.T) {
	f := startFixture(t, obstest.ModeStopped)
	require.Equal(t, linktest.Result{Error: protocol.CodeNotRunning, Detail: "OBS Studio"}, f.RunAction("scene", `{"scene":"Screen"}`))
	f.obs.SetMode(obstest.ModeRunning)
	f.requireScenes("Camera", defaultScenes)
}

func TestNothingIsLiveOrKnownWhileOBSIsDown(t *testing.T) {
	f := startConnectedFixture(t)
	f.obs.SetMode(obstest.ModeStopped)
	f.requireNoScenes()
	require.Empty(t, f.WaitForState("obs.streaming", nil))
}

func TestReconnectsAfterOBSRestarts(t *testing.T) {
	f := startConnectedFixture(t)
	f.obs.SetMode(obstest.ModeStopped)
	f.requireNoScenes()
	require.NoError(t, f.obs.SetLiveScene("Starting"))
	f.obs.SetMode(obstest.ModeRunning)
	f.requireScenes("Starting", defaultScenes)
}

func TestWrongPasswordIsNamed(t *testing.T) {
	f := startFixture(t, obstest.ModeWrongPassword)
	expected := linktest.Result{Error: protocol.CodePermission, Detail: "obsPassword"}
	require.Equal(t, expected, f.RunAction("scene", `{"scene":"Screen"}`))
	require.Equal(t, expected, f.Request(`{"t":"query","kind":"scenes"}`))
}

func TestOBSThatIsStillStartingCountsAsNotRunning(t *testing.T) {
	f := startFixture(t, obstest.ModeStarting)
	require.Equal(t, protocol.CodeNotRunning, f.RunAction("scene", `{"command":"startStream"}`).Error)
}

func TestKickedClientReconnectsOnlyForARequest(t *testing.T) {
	f := startConnectedFixture(t)
	f.obs.KickClients()
	f.requireNoScenes()
	time.Sleep(reconnectInterval * 3 / 2)
	require.NoError(t, f.obs.SetLiveScene("Starting"))
	require.True(t, f.Request(`{"t":"query","kind":"scenes"}`).OK)
	f.requireScenes("Starting", defaultScenes)
}

func TestRenameReachesTheDeck(t *testing.T) {
	f := startConnectedFixture(t)
	require.NoError(t, f.obs.RenameScene("Camera", "Face"))
	require.JSONEq(t, `{"t":"sceneRenamed","from":"Camera","to":"Face"}`, f.WaitForMessage("sceneRenamed"))
	f.requireScenes("Face", []string{"Face", "Screen", "Starting", "Be right back"})
}

func TestDeckThatConnectsLaterLearnsTheLatestName(t *testing.T) {
	f := startConnectedFixture(t)
	for _, names := range [][2]string{{"Screen", "Slides"}, {"Slides", "Talk"}} {
		require.NoError(t, f.obs.RenameScene(names[0], names[1]))
		f.WaitForMessage("scene")
	}
	require.JSONEq(t, `{"t":"sceneRenamed","from":"Screen","to":"Talk"}`, f.linkServer.ConnectDeck(t).WaitForMessage("sceneRenamed"))
}

func TestNewSceneCollectionReplacesTheScenes(t *testing.T) {
	f := startConnectedFixture(t)
	require.NoError(t, f.obs.SetScenes([]string{"Game", "Chat"}))
	f.requireScenes("Game", []string{"Game", "Chat"})
}

func TestNoRequestIsSentWhileTheCollectionChanges(t *testing.T) {
	f := startConnectedFixture(t)
	f.obs.SendEvent("CurrentSceneCollectionChanging", nil)
	f.obs.SendEvent("SceneRemoved", fields{"sceneName": "Be right back"})
	f.requireScenes("Camera", defaultScenes[:3])
	require.Equal(t, errCollectionChanging.Error(), f.RunAction("scene", `{"command":"toggleStream"}`).Detail)
}

func TestReconnectingStreamKeepsItsStartTime(t *testing.T) {
	f := startConnectedFixture(t)
	f.obs.PerformRequest("ToggleStream", nil)
	expected := f.WaitForState("obs.streaming", true)["obs.streamStartedAt"]
	require.InDelta(t, time.Now().UnixMilli(), expected, float64(time.Minute.Milliseconds()))
	f.obs.SendEvent("StreamStateChanged", fields{"outputActive": false, "outputState": "OBS_WEBSOCKET_OUTPUT_RECONNECTING"})
	f.obs.PerformRequest("ToggleRecord", nil)
	require.Equal(t, expected, f.WaitForState("obs.recording", true)["obs.streamStartedAt"])
}
