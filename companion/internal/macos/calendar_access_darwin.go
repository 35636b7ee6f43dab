package macos

import (
	"context"
	"sync"
	"time"

	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/protocol"
)

const (
	entityTypeEvent    = 0
	entityTypeReminder = 1

	authorizationUndetermined = 0
	authorizationFull         = 3

	// calendarPromptTimeout is how long the query that caused a prompt waits for the user's answer.
	calendarPromptTimeout = 10 * time.Second
)

var (
	storeClass             = native.DeclareClass(native.EventKit, "EKEventStore")
	createStore            = native.DeclareClassMethod[func() native.ID](storeClass, "new")
	getAuthorizationStatus = native.DeclareClassMethod[func(entityType int) int](storeClass, "authorizationStatusForEntityType:")
	// requestLegacyAccess does not prompt on macOS 14 or later.
	requestLegacyAccess = native.DeclareMethod[func(store native.ID, entityType int, completion native.Block)](storeClass, "requestAccessToEntityType:completion:")

	fullAccessStoreClass = storeClass.Since(14)
)

var (
	eventDatabase = &calendarDatabase{
		entityType:        entityTypeEvent,
		permission:        protocol.PermissionCalendars,
		requestFullAccess: native.DeclareMethod[func(native.ID, native.Block)](fullAccessStoreClass, "requestFullAccessToEventsWithCompletion:"),
		getStore:          sync.OnceValue(createStore),
	}
	reminderDatabase = &calendarDatabase{
		entityType:        entityTypeReminder,
		permission:        protocol.PermissionReminders,
		requestFullAccess: native.DeclareMethod[func(native.ID, native.Block)](fullAccessStoreClass, "requestFullAccessToRemindersWithCompletion:"),
		getStore:          sync.OnceValue(createStore),
	}
)

// calendarDatabase is the permission and the EKEventStore of one entity type.
type calendarDatabase struct {
	entityType        int
	permission        protocol.Permission
	requestFullAccess func(store native.ID, completion native.Block)
	// getStore must first be called after the grant, because an earlier store stays empty.
	getStore   func() native.ID
	promptOnce sync.Once
}

func (d *calendarDatabase) readStatus() (int, error) {
	return native.ReadInPool(func() int { return getAuthorizationStatus(d.entityType) })
}

// checkPermission never prompts.
func (d *calendarDatabase) checkPermission() error {
	status, err := d.readStatus()
	if err == nil && status != authorizationFull {
		return protocol.NewPermissionError(d.permission)
	}
	return err
}

// requirePermission prompts the first time that it finds the permission missing.
func (d *calendarDatabase) requirePermission(ctx context.Context) error {
	err := d.checkPermission()
	if err != nil {
		d.promptOnce.Do(func() { err = d.requestAccess(ctx) })
	}
	return err
}

func (d *calendarDatabase) requestAccess(ctx context.Context) error {
	answers := make(chan bool, 1)
	err := native.RunInPool(func() error {
		store := createStore() // It is never released, because the prompt can outlive this call.
		native.PassBlock(func(_ native.Block, isGranted bool, _ native.ID) { answers <- isGranted }, func(completion native.Block) {
			if fullAccessStoreClass.IsAvailable() {
				d.requestFullAccess(store, completion)
			} else {
				requestLegacyAccess(store, d.entityType, completion)
			}
		})
		return nil
	})
	if err != nil {
		return err
	}
	select {
	case isGranted := <-answers:
		if isGranted {
			return nil
		}
	case <-time.After(calendarPromptTimeout):
	case <-ctx.Done():
	}
	return protocol.NewPermissionError(d.permission)
}
