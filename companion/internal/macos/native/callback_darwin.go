package native

import (
	"log/slog"

	"github.com/ebitengine/purego/objc"
)

// Selector names a method of a handler.
type Selector = objc.SEL

// Block is an Objective-C block, and the first parameter of the function that implements one.
type Block = objc.Block

// HandlerMethods maps selectors that take one object to their implementations.
type HandlerMethods map[string]func(argument ID) error

// CreateHandler returns an object that receives notifications, actions or delegate calls. Call it
// once for each className: purego never frees a callback, and the object is never released.
func CreateHandler(className string, methods HandlerMethods) (ID, error) {
	var definitions []objc.MethodDef
	for selector, handle := range methods {
		definitions = append(definitions, objc.MethodDef{
			Cmd: GetHandlerSelector(selector),
			Fn: func(_ ID, _ Selector, argument ID) {
				if err := RunInPool(func() error { return handle(argument) }); err != nil {
					slog.Warn("handler failed", "selector", selector, "error", err)
				}
			},
		})
	}
	class, err := objc.RegisterClass(className, objc.Class(objectClass.getID()), nil, nil, definitions)
	if err != nil {
		return 0, err
	}
	return ID(class).Send(objc.RegisterName("new")), nil
}

// GetHandlerSelector returns the selector of a key of HandlerMethods.
func GetHandlerSelector(name string) Selector {
	return objc.RegisterName(name)
}

// PassBlock gives call a block that runs implementation. A method that completes later keeps its own
// reference, and can run the block on any thread.
func PassBlock(implementation any, call func(Block)) {
	block := objc.NewBlock(implementation)
	defer block.Release()
	call(block)
}
