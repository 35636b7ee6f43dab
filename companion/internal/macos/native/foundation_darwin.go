package native

import (
	"bytes"
	"errors"
	"strings"
	"unsafe"
)

// Point is a CGPoint.
type Point struct{ X, Y float64 }

// Rect is a CGRect.
type Rect struct{ X, Y, Width, Height float64 }

var (
	objectClass   = DeclareClass(Foundation, "NSObject")
	isKindOfClass = DeclareMethod[func(object, class ID) bool](objectClass, "isKindOfClass:")

	// Retain keeps an object beyond the current autorelease pool.
	Retain = DeclareMethod[func(ID) ID](objectClass, "retain")
	// Autorelease gives the current pool an object that the caller owns: the result of alloc, of new,
	// or of a C function with Create or Copy in its name.
	Autorelease = DeclareMethod[func(ID) ID](objectClass, "autorelease")

	stringClass   = DeclareClass(Foundation, "NSString")
	createString  = DeclareClassMethod[func(string) ID](stringClass, "stringWithUTF8String:")
	getUTF8String = DeclareMethod[func(ID) string](stringClass, "UTF8String")

	numberClass     = DeclareClass(Foundation, "NSNumber")
	getIntegerValue = DeclareMethod[func(ID) int](numberClass, "integerValue")
	// CreateBool returns an NSNumber that is also a CFBoolean.
	CreateBool = DeclareClassMethod[func(bool) ID](numberClass, "numberWithBool:")

	arrayClass    = DeclareClass(Foundation, "NSArray")
	createArray   = DeclareClassMethod[func(objects *ID, count int) ID](arrayClass, "arrayWithObjects:count:")
	countElements = DeclareMethod[func(ID) int](arrayClass, "count")
	getElement    = DeclareMethod[func(array ID, index int) ID](arrayClass, "objectAtIndex:")

	dictionaryClass = DeclareClass(Foundation, "NSDictionary")
	// CreateEmptyDictionary returns an autoreleased NSDictionary.
	CreateEmptyDictionary = DeclareClassMethod[func() ID](dictionaryClass, "dictionary")
	// CreateDictionary returns an autoreleased NSDictionary with one entry.
	CreateDictionary = DeclareClassMethod[func(value, key ID) ID](dictionaryClass, "dictionaryWithObject:forKey:")
	// GetDictionaryValue returns 0 for a missing key.
	GetDictionaryValue = DeclareMethod[func(dictionary, key ID) ID](dictionaryClass, "objectForKey:")

	// DataClass is NSData.
	DataClass     = DeclareClass(Foundation, "NSData")
	getDataLength = DeclareMethod[func(ID) int](DataClass, "length")
	// GetDataBytes returns a pointer that is valid as long as the NSData is.
	GetDataBytes = DeclareMethod[func(ID) *byte](DataClass, "bytes")

	describeError = DeclareMethod[func(ID) ID](DeclareClass(Foundation, "NSError"), "localizedDescription")
)

// CreateString returns an autoreleased NSString. It is never 0, which would raise an exception in
// most methods.
func CreateString(text string) ID {
	return createString(strings.ToValidUTF8(text, "\uFFFD"))
}

// ReadString returns "" unless object is an NSString.
func ReadString(object ID) string {
	if !isKindOfClass(object, stringClass.getID()) {
		return ""
	}
	return getUTF8String(object)
}

// ReadInteger returns fallback unless object is an NSNumber. A Boolean gives 0 or 1.
func ReadInteger(object ID, fallback int) int {
	if !isKindOfClass(object, numberClass.getID()) {
		return fallback
	}
	return getIntegerValue(object)
}

// CreateArray returns an autoreleased NSArray. No element may be 0.
func CreateArray(elements ...ID) ID {
	return createArray(unsafe.SliceData(elements), len(elements))
}

// ReadArray returns nil unless object is an NSArray. The elements are valid as long as the array is.
func ReadArray(object ID) []ID {
	if !isKindOfClass(object, arrayClass.getID()) {
		return nil
	}
	elements := make([]ID, countElements(object))
	for index := range elements {
		elements[index] = getElement(object, index)
	}
	return elements
}

// ReadData copies the bytes of an NSData.
func ReadData(data ID) []byte {
	return bytes.Clone(unsafe.Slice(GetDataBytes(data), getDataLength(data)))
}

// ReadError converts an NSError.
func ReadError(object ID) error {
	return errors.New(ReadString(describeError(object)))
}
