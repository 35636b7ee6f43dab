package obs

import (
	"slices"
	"sync"

	"maccontrolpad/companion/internal/link"
)

const maxRenameCount = 100

type sceneMessage struct {
	Type   string   `json:"t"`
	Live   *string  `json:"live"`
	Scenes []string `json:"scenes"`
}

type sceneRenamedMessage struct {
	Type string `json:"t"`
	From string `json:"from"`
	To   string `json:"to"`
}

// scenePublisher tells every deck OBS's scenes and which one is live.
type scenePublisher struct {
	hub *link.Hub

	// mutex is held while sending, so that the last message that a deck receives is current.
	mutex      sync.Mutex
	liveScene  string
	sceneNames []string
	// renames is replayed to a deck that connects later. Each To is the scene's latest name.
	renames []sceneRenamedMessage
}

func (p *scenePublisher) sendScenes(session *link.Session) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, rename := range p.renames {
		if slices.Contains(p.sceneNames, rename.To) && !slices.Contains(p.sceneNames, rename.From) {
			session.Send(rename)
		}
	}
	session.Send(p.createMessage())
}

func (p *scenePublisher) publishScenes(liveScene string, sceneNames []string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if liveScene == p.liveScene && slices.Equal(sceneNames, p.sceneNames) {
		return
	}
	p.liveScene, p.sceneNames = liveScene, slices.Clone(sceneNames)
	p.hub.Broadcast(p.createMessage())
}

func (p *scenePublisher) publishRename(oldName, newName string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for index := range p.renames {
		if p.renames[index].To == oldName {
			p.renames[index].To = newName
		}
	}
	rename := sceneRenamedMessage{Type: "sceneRenamed", From: oldName, To: newName}
	p.renames = append(p.renames[max(len(p.renames)+1-maxRenameCount, 0):], rename)
	p.hub.Broadcast(rename)
}

func (p *scenePublisher) createMessage() sceneMessage {
	message := sceneMessage{Type: "scene", Scenes: append([]string{}, p.sceneNames...)}
	if p.liveScene != "" {
		message.Live = &p.liveScene
	}
	return message
}
