package macos

import (
	"context"
	"fmt"
	"math/bits"

	"maccontrolpad/companion/internal/discovery"
	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/protocol"
)

const allInterfaces = 0

var (
	registerService = native.DeclareFunction[func(
		registration *uintptr, flags, interfaceIndex uint32, name, serviceType, domain string, host *byte,
		networkOrderPort, recordLength uint16, record *byte, callback, callbackContext uintptr,
	) int32](native.System, "DNSServiceRegister")
	removeService = native.DeclareFunction[func(registration uintptr)](native.System, "DNSServiceRefDeallocate")
)

// AdvertiseService publishes service until ctx ends. It uses the system's responder, because a second
// responder that announces the Mac's host name makes macOS rename the Mac.
func AdvertiseService(ctx context.Context, service discovery.Service) error {
	record := encodeTXTRecord(service.ListTXTRecords())
	var registration uintptr
	status, err := native.ReadInPool(func() int32 {
		return registerService(
			&registration, 0, allInterfaces, service.FormatInstanceName(), protocol.ServiceType, "local.", nil,
			bits.ReverseBytes16(uint16(service.Address.Port)), uint16(len(record)), &record[0], 0, 0,
		)
	})
	if err != nil {
		return err
	}
	if status != 0 {
		return fmt.Errorf("register %s: DNSServiceErrorType %d", protocol.ServiceType, status)
	}
	<-ctx.Done()
	return native.RunInPool(func() error {
		removeService(registration)
		return nil
	})
}
