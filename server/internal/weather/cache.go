package weather

import (
	"context"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/singleflight"
)

const (
	cacheCapacity = 10_000
	sourceTimeout = 5 * time.Second
	// After a failed refresh, the last value is served for this long without calling the source.
	refreshRetryDelay = time.Minute
)

type cacheEntry[Value any] struct {
	value     Value
	refreshAt time.Time
}

// cache keeps values past their lifetime, until they are evicted, as a fallback for a failing source.
type cache[Value any] struct {
	lifetime time.Duration
	entries  *lru.Cache[string, cacheEntry[Value]]
	fetches  singleflight.Group
}

func newCache[Value any](lifetime time.Duration) *cache[Value] {
	entries, _ := lru.New[string, cacheEntry[Value]](cacheCapacity) // Fails only for a capacity below 1.
	return &cache[Value]{lifetime: lifetime, entries: entries}
}

// getValue returns the value for key. Concurrent callers share one call of fetchValue.
func (c *cache[Value]) getValue(ctx context.Context, key string, fetchValue func(context.Context) (Value, error)) (Value, error) {
	shared, err, _ := c.fetches.Do(key, func() (any, error) {
		entry, isCached := c.entries.Get(key)
		if isCached && time.Now().Before(entry.refreshAt) {
			return entry.value, nil
		}

		// Other callers wait for this fetch, so the first caller's cancellation must not end it.
		fetchContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), sourceTimeout)
		defer cancel()
		value, err := fetchValue(fetchContext)
		switch {
		case err == nil:
			c.entries.Add(key, cacheEntry[Value]{value, time.Now().Add(c.lifetime)})
		case isCached:
			c.entries.Add(key, cacheEntry[Value]{entry.value, time.Now().Add(refreshRetryDelay)})
			return entry.value, nil
		}
		return value, err
	})
	return shared.(Value), err
}
