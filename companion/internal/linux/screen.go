package linux

import (
	"context"
	"fmt"
	"image"
	"os"
	"os/exec"
	"path/filepath"
	"strings"

	"golang.org/x/image/draw"

	"maccontrolpad/companion/internal/clicktext"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/subprocess"
	"maccontrolpad/companion/internal/x11"
)

const (
	// captureScale enlarges interface text to the size of the print that Tesseract is trained on.
	captureScale   = 2
	sparseTextMode = "11"
)

// Screen is a clicktext.Screen that recognizes text with Tesseract.
type Screen struct {
	Display *x11.Display
}

// RecognizeText implements clicktext.Screen.
func (s Screen) RecognizeText(ctx context.Context, captureDirectory string) ([]clicktext.Line, error) {
	if _, err := exec.LookPath("tesseract"); err != nil {
		return nil, protocol.Errorf(protocol.CodeUnsupported, "%v", err)
	}
	capture, err := s.Display.CaptureScreen()
	if err != nil {
		return nil, err
	}
	capturePath := filepath.Join(captureDirectory, "screen.pgm")
	if err := os.WriteFile(capturePath, encodeEnlargedGraymap(capture), 0o600); err != nil {
		return nil, err
	}
	// With more than one thread, Tesseract spins on a busy computer.
	table, err := subprocess.Run(ctx, "env", "OMP_THREAD_LIMIT=1", "tesseract", capturePath, "stdout", "--psm", sparseTextMode, "tsv")
	return parseRecognizedLines(table), err
}

// ReadFrontWindow implements clicktext.Screen.
func (s Screen) ReadFrontWindow() (clicktext.Rect, error) {
	bounds, err := s.Display.ReadActiveBounds()
	return clicktext.Rect{X: float64(bounds.Min.X), Y: float64(bounds.Min.Y), Width: float64(bounds.Dx()), Height: float64(bounds.Dy())}, err
}

// ClickAt implements clicktext.Screen.
func (s Screen) ClickAt(point clicktext.Point) error {
	return s.Display.ClickAt(image.Pt(int(point.X), int(point.Y)))
}

// encodeEnlargedGraymap returns capture at captureScale in the binary PGM format.
func encodeEnlargedGraymap(capture *image.RGBA) []byte {
	enlarged := image.NewRGBA(image.Rectangle{Max: capture.Bounds().Size().Mul(captureScale)})
	draw.ApproxBiLinear.Scale(enlarged, enlarged.Bounds(), capture, capture.Bounds(), draw.Src, nil)
	gray := image.NewGray(enlarged.Bounds())
	draw.Draw(gray, gray.Bounds(), enlarged, image.Point{}, draw.Src)
	return append(fmt.Appendf(nil, "P5 %d %d 255\n", gray.Bounds().Dx(), gray.Bounds().Dy()), gray.Pix...)
}

// parseRecognizedLines reads Tesseract's TSV, in which only the row of a word has text in its last column.
func parseRecognizedLines(table string) []clicktext.Line {
	var lines []clicktext.Line
	for row := range strings.Lines(table) {
		var ignored, wordNumber, left, top, width, height float64
		var text string
		if _, err := fmt.Sscan(row, &ignored, &ignored, &ignored, &ignored, &ignored, &wordNumber, &left, &top, &width, &height, &ignored, &text); err != nil {
			continue
		}
		if wordNumber == 1 || lines == nil {
			lines = append(lines, nil)
		}
		bounds := clicktext.Rect{X: left / captureScale, Y: top / captureScale, Width: width / captureScale, Height: height / captureScale}
		lines[len(lines)-1] = append(lines[len(lines)-1], clicktext.Word{Text: text, Bounds: bounds})
	}
	return lines
}
