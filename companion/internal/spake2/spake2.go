// Package spake2 derives a pair token from a pairing code with SPAKE2-P256-SHA256-HKDF-HMAC
// (RFC 9382). Single-letter names are the RFC's. docs/pairing.md defines the profile.
package spake2

//lint:file-ignore SA1019 crypto/ecdh has no point addition, so SPAKE2 needs crypto/elliptic.

import (
	"crypto/elliptic"
	"crypto/hkdf"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/binary"
	"encoding/hex"
	"errors"
	"io"
	"math/big"
)

// Role selects the side of the exchange.
type Role int

// The deck is the RFC's party A, and the computer is party B.
const (
	RoleDeck Role = iota
	RoleComputer
)

// Parameters are the inputs that both sides must agree on.
type Parameters struct {
	Code       string
	Salt       []byte
	PairingID  string
	ComputerID string
}

// Keys is the outcome of an exchange. PairToken is valid only after the peer's confirmation matched.
type Keys struct {
	DeckConfirmation     []byte
	ComputerConfirmation []byte
	PairToken            []byte
}

// Exchange is one side of one attempt.
type Exchange struct {
	// Share is the value to send to the peer.
	Share []byte

	role       Role
	parameters Parameters
	w          []byte
	scalar     []byte
}

type point struct{ x, y *big.Int }

var (
	curve = elliptic.P256()
	// blindingPoints holds the RFC's M and N, indexed by Role.
	blindingPoints = [2]point{
		mustDecodePoint("02886e2f97ace46e55ba9dd7242579f2993b64e16ef3dcab95afd497333d8fa12f"),
		mustDecodePoint("03d8bbd6c639c62937b04d997f38c3770719c629d7014d49a24b4f98baa1292b49"),
	}
)

// Start begins an attempt with a secret scalar drawn from random.
func Start(role Role, parameters Parameters, random io.Reader) (*Exchange, error) {
	order := curve.Params().N
	w := new(big.Int).SetBytes(deriveKey([]byte(parameters.Code), parameters.Salt, "MacControlPad v1 w", 48))
	w.Mod(w, order)
	scalar, err := rand.Int(random, order)
	if err != nil {
		return nil, err
	}
	if w.Sign() == 0 || scalar.Sign() == 0 {
		return nil, errors.New("spake2: w and the secret scalar must not be 0")
	}
	exchange := &Exchange{role: role, parameters: parameters, w: w.FillBytes(make([]byte, 32)), scalar: scalar.Bytes()}
	publicX, publicY := curve.ScalarBaseMult(exchange.scalar)
	maskX, maskY := curve.ScalarMult(blindingPoints[role].x, blindingPoints[role].y, exchange.w)
	shareX, shareY := curve.Add(publicX, publicY, maskX, maskY)
	exchange.Share = elliptic.Marshal(curve, shareX, shareY)
	return exchange, nil
}

// Finish derives the keys from the peer's share.
func (e *Exchange) Finish(peerShare []byte) (Keys, error) {
	peerRole, deckShare, computerShare := RoleComputer, e.Share, peerShare
	if e.role == RoleComputer {
		peerRole, deckShare, computerShare = RoleDeck, peerShare, e.Share
	}
	sharedPoint, err := e.deriveSharedPoint(peerRole, peerShare)
	if err != nil {
		return Keys{}, err
	}
	transcript := encodeTranscript(
		[]byte("deck:"+e.parameters.PairingID), []byte("computer:"+e.parameters.ComputerID),
		deckShare, computerShare, sharedPoint, e.w,
	)
	digest := sha256.Sum256(transcript)
	confirmationKeys := deriveKey(digest[16:], nil, "ConfirmationKeys", 32)
	return Keys{
		DeckConfirmation:     signTranscript(confirmationKeys[:16], transcript),
		ComputerConfirmation: signTranscript(confirmationKeys[16:], transcript),
		PairToken:            deriveKey(digest[:16], nil, "MacControlPad v1 pairToken", 32),
	}, nil
}

func (e *Exchange) deriveSharedPoint(peerRole Role, peerShare []byte) ([]byte, error) {
	// The curve methods panic on a point that is not on the curve; Unmarshal returns nil for one.
	shareX, shareY := elliptic.Unmarshal(curve, peerShare)
	if shareX == nil {
		return nil, errors.New("spake2: peerShare is not an uncompressed P-256 point")
	}
	maskX, maskY := curve.ScalarMult(blindingPoints[peerRole].x, blindingPoints[peerRole].y, e.w)
	publicX, publicY := curve.Add(shareX, shareY, maskX, new(big.Int).Sub(curve.Params().P, maskY))
	if publicX.Sign() == 0 && publicY.Sign() == 0 {
		return nil, errors.New("spake2: peerShare unmasks to the identity")
	}
	sharedX, sharedY := curve.ScalarMult(publicX, publicY, e.scalar)
	return elliptic.Marshal(curve, sharedX, sharedY), nil
}

func encodeTranscript(fields ...[]byte) []byte {
	var transcript []byte
	for _, field := range fields {
		transcript = binary.LittleEndian.AppendUint64(transcript, uint64(len(field)))
		transcript = append(transcript, field...)
	}
	return transcript
}

func signTranscript(key, transcript []byte) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write(transcript)
	return mac.Sum(nil)
}

func deriveKey(secret, salt []byte, info string, length int) []byte {
	key, err := hkdf.Key(sha256.New, secret, salt, info, length)
	if err != nil {
		panic(err) // HKDF fails only for a length above 8160 bytes.
	}
	return key
}

func mustDecodePoint(compressedHex string) point {
	compressed, err := hex.DecodeString(compressedHex)
	if err != nil {
		panic(err)
	}
	x, y := elliptic.UnmarshalCompressed(curve, compressed)
	return point{x, y}
}
