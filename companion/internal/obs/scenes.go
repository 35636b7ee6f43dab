package obs

import (
	"cmp"
	"context"
	"slices"
	"time"
)

const previewPollInterval = 10 * time.Millisecond

// sceneList is the response of GetSceneList. PreviewScene is empty outside studio mode.
type sceneList struct {
	LiveScene    string `json:"currentProgramSceneName"`
	PreviewScene string `json:"currentPreviewSceneName"`
	Scenes       []struct {
		Name string `json:"sceneName"`
	} `json:"scenes"`
}

func readSceneList(ctx context.Context, server *connection) (sceneList, error) {
	return sendRequest[sceneList](ctx, server, "GetSceneList", nil)
}

// listNames returns the scenes in the order of OBS's window. The protocol lists the bottom one first.
func (l sceneList) listNames() []string {
	names := []string{}
	for _, scene := range slices.Backward(l.Scenes) {
		names = append(names, scene.Name)
	}
	return names
}

// selectScene does what a click in OBS's scene list does, so in studio mode it only changes the preview.
func selectScene(ctx context.Context, server *connection, list sceneList, name string) error {
	if list.PreviewScene == "" {
		return nameMissingResource(server.sendCommand(ctx, "SetCurrentProgramScene", fields{"sceneName": name}), name)
	}
	err := server.sendCommand(ctx, "SetCurrentPreviewScene", fields{"sceneName": name})
	// OBS answers before the preview changes. A transition that followed at once would air the previous one.
	for err == nil && list.PreviewScene != name {
		time.Sleep(previewPollInterval)
		list, err = readSceneList(ctx, server)
	}
	return nameMissingResource(err, name)
}

func selectNamedScene(ctx context.Context, server *connection, name string) error {
	list, err := readSceneList(ctx, server)
	if err != nil {
		return err
	}
	return selectScene(ctx, server, list, resolveName(list.listNames(), name))
}

// selectAdjacentScene moves the selection by offset, and wraps around at either end.
func selectAdjacentScene(ctx context.Context, server *connection, offset int) error {
	list, err := readSceneList(ctx, server)
	names := list.listNames()
	if err != nil || len(names) == 0 {
		return err
	}
	index := slices.Index(names, cmp.Or(list.PreviewScene, list.LiveScene))
	return selectScene(ctx, server, list, names[(max(index, 0)+offset+len(names))%len(names)])
}
