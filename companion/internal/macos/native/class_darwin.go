package native

import (
	"errors"
	"fmt"
	"reflect"
	"runtime"
	"slices"
	"strconv"
	"strings"

	"github.com/ebitengine/purego/objc"
	"golang.org/x/sys/unix"
)

const (
	encodingBufferSize = 512
	// maxRegisterResultSize is the largest struct that amd64 returns in registers.
	maxRegisterResultSize = 16
)

// ID is an Objective-C object or a Core Foundation reference. A method of 0 returns a zero value,
// except that a struct result is undefined.
type ID = objc.ID

var (
	findInstanceMethod = DeclareFunction[func(objc.Class, objc.SEL) uintptr](objectiveCRuntime, "class_getInstanceMethod")
	findClassMethod    = DeclareFunction[func(objc.Class, objc.SEL) uintptr](objectiveCRuntime, "class_getClassMethod")
	countArguments     = DeclareFunction[func(method uintptr) uint32](objectiveCRuntime, "method_getNumberOfArguments")
	readArgumentType   = DeclareFunction[func(method uintptr, index uint32, buffer []byte, size int)](objectiveCRuntime, "method_getArgumentType")
	readResultType     = DeclareFunction[func(method uintptr, buffer []byte, size int)](objectiveCRuntime, "method_getReturnType")
)

// Class is an Objective-C class.
type Class struct {
	name           string
	resolve        func() (objc.Class, error)
	minimumVersion int
}

// DeclareClass returns the class that library defines under name.
func DeclareClass(library Library, name string) Class {
	return Class{name: name, resolve: recordDeclaration(name, func() (objc.Class, error) {
		if _, err := library(); err != nil {
			return 0, err
		}
		class := objc.GetClass(name)
		if class == 0 {
			return 0, errors.New("class not found")
		}
		return class, nil
	})}
}

// Since returns the class for declaring methods that were added in a major version of macOS.
func (c Class) Since(majorVersion int) Class {
	c.minimumVersion = majorVersion
	return c
}

// IsAvailable reports whether this macOS is at least the version given to Since.
func (c Class) IsAvailable() bool {
	version, _ := unix.Sysctl("kern.osproductversion")
	majorText, _, _ := strings.Cut(version, ".")
	majorVersion, _ := strconv.Atoi(majorText)
	return majorVersion >= c.minimumVersion
}

func (c Class) getID() ID {
	return ID(requireResolved(c.name, c.resolve))
}

// DeclareMethod returns an instance method. The first parameter of F is the receiver. Use int for
// NSInteger and NSUInteger, float64 for CGFloat, and string only for a C string.
func DeclareMethod[F any](class Class, selector string) F {
	parameters := slices.Collect(reflect.TypeFor[F]().Ins())[1:]
	return declareMessage[F]("-", class, selector, parameters, findInstanceMethod, func(arguments []reflect.Value) []reflect.Value {
		return arguments
	})
}

// DeclareClassMethod returns a class method. F has no receiver parameter.
func DeclareClassMethod[F any](class Class, selector string) F {
	parameters := slices.Collect(reflect.TypeFor[F]().Ins())
	return declareMessage[F]("+", class, selector, parameters, findClassMethod, func(arguments []reflect.Value) []reflect.Value {
		return slices.Concat([]reflect.Value{reflect.ValueOf(class.getID())}, arguments)
	})
}

// declareMessage binds objc_msgSend with the method's own signature: receiver, selector, parameters.
func declareMessage[F any](
	prefix string, class Class, selector string, parameters []reflect.Type,
	findMethod func(objc.Class, objc.SEL) uintptr, addReceiver func([]reflect.Value) []reflect.Value,
) F {
	name := fmt.Sprintf("%s[%s %s]", prefix, class.name, selector)
	parameters = slices.Concat([]reflect.Type{reflect.TypeFor[ID](), reflect.TypeFor[objc.SEL]()}, parameters)
	signature := reflect.FuncOf(parameters, slices.Collect(reflect.TypeFor[F]().Outs()), false)
	declarations = append(declarations, declaration{name: name, check: func() error {
		if !class.IsAvailable() {
			return nil
		}
		return checkMethod(findMethod(objc.Class(class.getID()), objc.RegisterName(selector)), signature)
	}})
	return createLazyFunction[F](name, func() (invoker, error) {
		address, err := findSymbol(objectiveCRuntime, selectMessageFunction(signature))
		if err != nil {
			return nil, err
		}
		sendMessage := bindAddress(signature, address)
		selectorArgument := []reflect.Value{reflect.ValueOf(objc.RegisterName(selector))}
		return func(arguments []reflect.Value) []reflect.Value {
			arguments = addReceiver(arguments)
			return sendMessage(slices.Concat(arguments[:1], selectorArgument, arguments[1:]))
		}, nil
	})
}

func selectMessageFunction(signature reflect.Type) string {
	if runtime.GOARCH == "amd64" && signature.NumOut() > 0 && signature.Out(0).Size() > maxRegisterResultSize {
		return "objc_msgSend_stret"
	}
	return "objc_msgSend"
}

func checkMethod(method uintptr, signature reflect.Type) error {
	if method == 0 {
		return errors.New("method not found")
	}
	buffer := make([]byte, encodingBufferSize)
	var argumentEncodings []string
	for index := range countArguments(method) {
		readArgumentType(method, index, buffer, len(buffer))
		argumentEncodings = append(argumentEncodings, unix.ByteSliceToString(buffer))
	}
	readResultType(method, buffer, len(buffer))
	return compareSignature(signature, unix.ByteSliceToString(buffer), argumentEncodings)
}
