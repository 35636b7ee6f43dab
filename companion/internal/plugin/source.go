package plugin

import (
	"context"
	"embed"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"net/url"
	"os"
	"path"
	"slices"
	"strings"

	"maccontrolpad/companion/internal/protocol"
)

const maxListedFileCount = 50

//go:embed examples/*.json
var exampleFiles embed.FS

// source names where a manifest comes from. Exactly one field is set.
type source struct {
	// Example is the id of a bundled example.
	Example string `json:"example"`
	// File is a name in the import directory.
	File string `json:"file"`
	URL  string `json:"url"`
}

func (s *service) readSource(ctx context.Context, requested source) ([]byte, error) {
	switch {
	case requested.Example != "":
		return readManifestFile(exampleFiles, "examples/"+requested.Example+fileExtension)
	case requested.File != "":
		return s.readImportFile(requested.File)
	default:
		return s.downloadManifest(ctx, requested.URL)
	}
}

// readImportFile opens only a file that listImportFiles offers, so a deck cannot name another path.
func (s *service) readImportFile(fileName string) ([]byte, error) {
	fileNames, err := s.listImportFiles()
	if err != nil {
		return nil, err
	}
	if !slices.Contains(fileNames, fileName) {
		return nil, newNotFoundError(fileName)
	}
	return readManifestFile(os.DirFS(s.ImportDirectory), fileName)
}

// readManifestFile reads one byte past the size limit, which parseManifest then reports.
func readManifestFile(files fs.FS, filePath string) ([]byte, error) {
	file, err := files.Open(filePath)
	if err != nil {
		return nil, newNotFoundError(path.Base(filePath))
	}
	defer file.Close()
	return io.ReadAll(io.LimitReader(file, maxManifestSize+1))
}

// listImportFiles returns the names of the import directory's JSON files, newest first.
func (s *service) listImportFiles() ([]string, error) {
	entries, err := os.ReadDir(s.ImportDirectory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	var files []fs.FileInfo
	for _, entry := range entries {
		if !entry.Type().IsRegular() || !strings.EqualFold(path.Ext(entry.Name()), fileExtension) {
			continue
		}
		if info, err := entry.Info(); err == nil {
			files = append(files, info)
		}
	}
	slices.SortStableFunc(files, func(first, second fs.FileInfo) int { return second.ModTime().Compare(first.ModTime()) })
	return mapItems(files[:min(len(files), maxListedFileCount)], fs.FileInfo.Name), nil
}

var errNotHTTPS = protocol.Errorf(protocol.CodeInvalid, "url: must be an HTTPS address")

func (s *service) downloadManifest(ctx context.Context, address string) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return nil, errNotHTTPS
	}
	return sendRequest(s.Transport, request, func(next *url.URL) error {
		if next.Scheme != "https" {
			return errNotHTTPS
		}
		return nil
	})
}

func listExamples() ([]summary, error) {
	filePaths, err := fs.Glob(exampleFiles, "examples/*")
	if err != nil {
		return nil, err
	}
	summaries := make([]summary, len(filePaths))
	for index, filePath := range filePaths {
		encoded, err := exampleFiles.ReadFile(filePath)
		if err != nil {
			return nil, err
		}
		example, err := newInstallation(encoded)
		if err != nil {
			return nil, err
		}
		summaries[index] = example.createSummary()
	}
	return summaries, nil
}
