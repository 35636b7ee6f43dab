package plugin

import (
	"context"
	"crypto/sha256"
	"fmt"
	"sync/atomic"

	"maccontrolpad/companion/internal/protocol"
)

type reviewRequest struct {
	Source source `json:"source"`
}

type review struct {
	Digest string `json:"digest"`
	// Plugin has the settings and grants that it would have once installed.
	Plugin           summary `json:"plugin"`
	InstalledVersion string  `json:"installedVersion,omitempty"`
}

type installRequest struct {
	Digest string `json:"digest"`
}

// installer holds the plugin that one deck is reviewing. Installation uses these bytes, so a file or a
// server that changes after the review has no effect.
type installer struct {
	service   *service
	candidate atomic.Pointer[installation]
}

func (i *installer) reviewPlugin(ctx context.Context, request reviewRequest) (any, error) {
	encoded, err := i.service.readSource(ctx, request.Source)
	if err != nil {
		return nil, err
	}
	candidate, err := newInstallation(encoded)
	if err != nil {
		return nil, err
	}
	i.candidate.Store(candidate)
	answer := review{Digest: calculateDigest(encoded), Plugin: candidate.createSummary()}
	if installed, err := i.service.registry.findInstallation(candidate.manifest.ID); err == nil {
		answer.Plugin = candidate.inheritFrom(installed).createSummary()
		answer.InstalledVersion = installed.manifest.Version
	}
	return answer, nil
}

func (i *installer) installPlugin(_ context.Context, request installRequest) (any, error) {
	candidate := i.candidate.Load()
	if candidate == nil || calculateDigest(candidate.Source) != request.Digest {
		return nil, protocol.Errorf(protocol.CodeCancelled, "digest is not that of this connection's latest review")
	}
	defer i.service.publishChange()
	return nil, i.service.registry.addInstallation(candidate)
}

func calculateDigest(encoded []byte) string {
	return fmt.Sprintf("%x", sha256.Sum256(encoded))
}
