package main

import (
	"bytes"
	"debug/macho"
	"encoding/binary"
)

const (
	// alignmentExponent gives 16 KiB, the page size of arm64.
	alignmentExponent = 14
	alignment         = 1 << alignmentExponent
)

// combineBinaries returns one universal Mach-O file: a header page, then each binary on a page boundary.
func combineBinaries(binaries [][]byte) ([]byte, error) {
	header := []uint32{macho.MagicFat, uint32(len(binaries))}
	universal := make([]byte, alignment)
	for _, content := range binaries {
		file, err := macho.NewFile(bytes.NewReader(content))
		if err != nil {
			return nil, err
		}
		paddingSize := (alignment - len(universal)%alignment) % alignment
		universal = append(universal, make([]byte, paddingSize)...)
		header = append(header, uint32(file.Cpu), file.SubCpu, uint32(len(universal)), uint32(len(content)), alignmentExponent)
		universal = append(universal, content...)
	}
	_, err := binary.Encode(universal, binary.BigEndian, header)
	return universal, err
}
