package linux

import (
	"errors"
	"image"
	"image/color"
	"image/draw"
	"log/slog"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"

	"maccontrolpad/companion/internal/x11"
)

const (
	cardWidth     = 380
	cardHeight    = 164
	pointsPerInch = 72
)

var (
	cardBorderColor = color.Gray{Y: 0x33}
	cardColor       = color.Gray{Y: 0x11}
	titleColor      = color.Gray{Y: 0xee}
	captionColor    = color.Gray{Y: 0x99}
	codeColor       = color.RGBA{R: 0x2e, G: 0xd3, B: 0x73, A: 0xff}
)

// Prompt is a pairing.Prompt that displays the code on the desktop. The pairing manager serializes its calls.
type Prompt struct {
	Display        *x11.Display
	IsScreenLocked func() bool

	hideOverlay func()
}

// ShowCode implements pairing.Prompt. It draws nothing over a lock screen, where anyone could read it.
func (p *Prompt) ShowCode(code string) {
	if p.IsScreenLocked() {
		return
	}
	card, err := drawCodeCard(code)
	if err == nil {
		p.hideOverlay, err = p.Display.ShowOverlay(card)
	}
	if err != nil {
		slog.Warn("pairing code not displayed on the desktop", "error", err)
	}
}

// HideCode implements pairing.Prompt.
func (p *Prompt) HideCode() {
	if p.hideOverlay != nil {
		p.hideOverlay()
		p.hideOverlay = nil
	}
}

func drawCodeCard(code string) (*image.RGBA, error) {
	typeface, err := opentype.Parse(goregular.TTF)
	if err != nil {
		return nil, err
	}
	card := image.NewRGBA(image.Rect(0, 0, cardWidth, cardHeight))
	draw.Draw(card, card.Bounds(), image.NewUniform(cardBorderColor), image.Point{}, draw.Src)
	draw.Draw(card, card.Bounds().Inset(1), image.NewUniform(cardColor), image.Point{}, draw.Src)
	drawLine := func(text string, size float64, baseline int, textColor color.Color) error {
		face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: size, DPI: pointsPerInch})
		if err != nil {
			return err
		}
		drawer := font.Drawer{Dst: card, Src: image.NewUniform(textColor), Face: face}
		drawer.Dot = fixed.P((cardWidth-drawer.MeasureString(text).Round())/2, baseline)
		drawer.DrawString(text)
		return face.Close()
	}
	return card, errors.Join(
		drawLine("Mac Control Pad", 18, 38, titleColor),
		drawLine(code[:len(code)/2]+" "+code[len(code)/2:], 54, 102, codeColor),
		drawLine("Enter this code on your phone or tablet", 15, 138, captionColor),
	)
}
