package native

import (
	"fmt"
	"reflect"
	"sync"
	"unsafe"

	"github.com/ebitengine/purego"

	"maccontrolpad/companion/internal/doctor"
)

// Library loads a system library on first use and returns its handle.
type Library func() (uintptr, error)

// The system libraries.
var (
	System              = declareLibrary("/usr/lib/libSystem.B.dylib")
	AppKit              = declareFramework("AppKit")
	ApplicationServices = declareFramework("ApplicationServices")
	Carbon              = declareFramework("Carbon")
	CoreAudio           = declareFramework("CoreAudio")
	CoreGraphics        = declareFramework("CoreGraphics")
	CoreServices        = declareFramework("CoreServices")
	EventKit            = declareFramework("EventKit")
	Foundation          = declareFramework("Foundation")
	SystemConfiguration = declareFramework("SystemConfiguration")
	Vision              = declareFramework("Vision")

	objectiveCRuntime = declareLibrary("/usr/lib/libobjc.A.dylib")
)

type declaration struct {
	name  string
	check func() error
}

// declarations is written only while packages initialize.
var declarations []declaration

// unresolvedError is the panic value of a declared function that cannot be resolved. RunInPool
// recovers it, so that one wrong binding fails one action.
type unresolvedError struct{ error }

// CheckBindings resolves every declaration, and compares each method with its type encoding.
func CheckBindings() []doctor.Check {
	checks := make([]doctor.Check, len(declarations))
	for index, declared := range declarations {
		checks[index] = doctor.Check{Name: declared.name, Err: RunInPool(declared.check)}
	}
	return checks
}

// DeclareFunction returns a C function. F must have the C types' exact sizes, and the C function must
// not be variadic. After the eighth argument use a pointer, because purego copies a whole slice header.
func DeclareFunction[F any](library Library, name string) F {
	resolveAddress := declareSymbol(library, name)
	return createLazyFunction[F](name, func() (invoker, error) {
		address, err := resolveAddress()
		if err != nil {
			return nil, err
		}
		return bindAddress(reflect.TypeFor[F](), address), nil
	})
}

// DeclareAddress returns a function that gives the address of a global variable.
func DeclareAddress(library Library, name string) func() uintptr {
	resolveAddress := declareSymbol(library, name)
	return func() uintptr { return requireResolved(name, resolveAddress) }
}

// DeclareConstant returns a function that reads a global object pointer, such as a CFStringRef.
func DeclareConstant(library Library, name string) func() ID {
	getAddress := DeclareAddress(library, name)
	return func() ID {
		address := getAddress()
		return **(**ID)(unsafe.Pointer(&address))
	}
}

func declareFramework(name string) Library {
	return declareLibrary("/System/Library/Frameworks/" + name + ".framework/" + name)
}

func declareLibrary(path string) Library {
	return sync.OnceValues(func() (uintptr, error) { return purego.Dlopen(path, purego.RTLD_GLOBAL|purego.RTLD_LAZY) })
}

func declareSymbol(library Library, name string) (resolveAddress func() (uintptr, error)) {
	return recordDeclaration(name, func() (uintptr, error) { return findSymbol(library, name) })
}

func findSymbol(library Library, name string) (uintptr, error) {
	handle, err := library()
	if err != nil {
		return 0, err
	}
	return purego.Dlsym(handle, name)
}

// recordDeclaration returns resolve with its result cached.
func recordDeclaration[T any](name string, resolve func() (T, error)) func() (T, error) {
	resolve = sync.OnceValues(resolve)
	declarations = append(declarations, declaration{name: name, check: func() error {
		_, err := resolve()
		return err
	}})
	return resolve
}

func requireResolved[T any](name string, resolve func() (T, error)) T {
	value, err := resolve()
	if err != nil {
		panic(unresolvedError{fmt.Errorf("resolve %s: %w", name, err)})
	}
	return value
}

type invoker = func(arguments []reflect.Value) (results []reflect.Value)

func createLazyFunction[F any](name string, resolve func() (invoker, error)) F {
	resolve = sync.OnceValues(resolve)
	return reflect.MakeFunc(reflect.TypeFor[F](), func(arguments []reflect.Value) []reflect.Value {
		return requireResolved(name, resolve)(arguments)
	}).Interface().(F)
}

func bindAddress(signature reflect.Type, address uintptr) invoker {
	function := reflect.New(signature)
	purego.RegisterFunc(function.Interface(), address)
	return function.Elem().Call
}
