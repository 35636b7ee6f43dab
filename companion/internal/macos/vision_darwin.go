package macos

import (
	"context"
	"fmt"
	"time"

	"maccontrolpad/companion/internal/clicktext"
	"maccontrolpad/companion/internal/macos/native"
)

const (
	recognitionLevelAccurate = 0
	// textRequestRevision is the first that detects the language. The default revision follows the SDK
	// version in the binary, for which Go records an earlier macOS.
	textRequestRevision = 3
)

// textRange is an NSRange, in UTF-16 units.
type textRange struct {
	Location, Length int
}

var (
	readFileData = native.DeclareClassMethod[func(path native.ID) native.ID](native.DataClass, "dataWithContentsOfFile:")

	textRequestClass     = native.DeclareClass(native.Vision, "VNRecognizeTextRequest")
	createTextRequest    = native.DeclareClassMethod[func() native.ID](textRequestClass, "new")
	setRequestRevision   = native.DeclareMethod[func(request native.ID, revision int)](textRequestClass, "setRevision:")
	setRecognitionLevel  = native.DeclareMethod[func(request native.ID, level int)](textRequestClass, "setRecognitionLevel:")
	setLanguageDetection = native.DeclareMethod[func(request native.ID, isEnabled bool)](textRequestClass, "setAutomaticallyDetectsLanguage:")
	getRequestResults    = native.DeclareMethod[func(native.ID) native.ID](textRequestClass, "results")

	imageHandlerClass      = native.DeclareClass(native.Vision, "VNImageRequestHandler")
	allocateImageHandler   = native.DeclareClassMethod[func() native.ID](imageHandlerClass, "alloc")
	initializeImageHandler = native.DeclareMethod[func(handler, data, options native.ID) native.ID](imageHandlerClass, "initWithData:options:")
	performRequests        = native.DeclareMethod[func(handler, requests native.ID, failure *native.ID) bool](imageHandlerClass, "performRequests:error:")

	textObservationClass = native.DeclareClass(native.Vision, "VNRecognizedTextObservation")
	getTopCandidates     = native.DeclareMethod[func(observation native.ID, maxCount int) native.ID](textObservationClass, "topCandidates:")

	recognizedTextClass = native.DeclareClass(native.Vision, "VNRecognizedText")
	getRecognizedString = native.DeclareMethod[func(native.ID) native.ID](recognizedTextClass, "string")
	locateTextRange     = native.DeclareMethod[func(text native.ID, units textRange, failure *native.ID) native.ID](recognizedTextClass, "boundingBoxForRange:error:")

	rectangleObservationClass = native.DeclareClass(native.Vision, "VNRectangleObservation")
	getBoundingBox            = native.DeclareMethod[func(native.ID) native.Rect](rectangleObservationClass, "boundingBox")
)

var visionWorker = newWorker(30 * time.Second)

// recognizeCapture returns the text in the image file at path, which shows display.
func recognizeCapture(ctx context.Context, path string, display clicktext.Rect) ([]clicktext.Line, error) {
	return callBlocking(ctx, visionWorker, func() (lines []clicktext.Line, err error) {
		observations, err := performTextRequest(path)
		for _, observation := range observations {
			for _, text := range native.ReadArray(getTopCandidates(observation, 1)) {
				lines = append(lines, locateWords(text, display))
			}
		}
		return lines, err
	})
}

func performTextRequest(path string) (observations []native.ID, err error) {
	data := readFileData(native.CreateString(path))
	if data == 0 {
		return nil, fmt.Errorf("read capture %s: the file is missing or unreadable", path)
	}
	request := native.Autorelease(createTextRequest())
	setRequestRevision(request, textRequestRevision)
	setRecognitionLevel(request, recognitionLevelAccurate)
	setLanguageDetection(request, true)
	handler := native.Autorelease(initializeImageHandler(allocateImageHandler(), data, native.CreateEmptyDictionary()))
	var failure native.ID
	if !performRequests(handler, native.CreateArray(request), &failure) {
		return nil, fmt.Errorf("recognize text: %w", native.ReadError(failure))
	}
	return native.ReadArray(getRequestResults(request)), nil
}

func locateWords(text native.ID, display clicktext.Rect) (line clicktext.Line) {
	for _, word := range clicktext.SplitWords(native.ReadString(getRecognizedString(text))) {
		if rectangle := locateTextRange(text, textRange{word.Offset, word.Length}, nil); rectangle != 0 {
			box := clicktext.Rect(getBoundingBox(rectangle))
			line = append(line, clicktext.Word{Text: word.Text, Bounds: clicktext.ConvertNormalizedBox(box, display)})
		}
	}
	return line
}
