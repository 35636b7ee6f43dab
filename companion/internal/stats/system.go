package stats

import (
	"context"
	"errors"
	"fmt"

	"github.com/shirou/gopsutil/v4/cpu"
	"github.com/shirou/gopsutil/v4/mem"
)

// ReadSystemSample returns the memory in use, and the mean processor load since the previous call.
func ReadSystemSample(ctx context.Context) (Sample, error) {
	cpuPercents, err := cpu.PercentWithContext(ctx, 0, false)
	if err != nil {
		return Sample{}, fmt.Errorf("read processor load: %w", err)
	}
	if len(cpuPercents) == 0 {
		return Sample{}, errors.New("read processor load: no processor times available")
	}
	memory, err := mem.VirtualMemoryWithContext(ctx)
	if err != nil {
		return Sample{}, fmt.Errorf("read memory usage: %w", err)
	}
	return Sample{CPU: cpuPercents[0], RAM: memory.UsedPercent}, nil
}
