package macos

import (
	"context"
	"errors"

	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/statusmenu"
)

const (
	variableItemLength = -1
	controlStateOn     = 1
	statusSymbolName   = "square.grid.3x2.fill"
	choiceSelector     = "handleChoice:"
)

var (
	statusBarClass = native.DeclareClass(native.AppKit, "NSStatusBar")
	getStatusBar   = native.DeclareClassMethod[func() native.ID](statusBarClass, "systemStatusBar")
	addStatusItem  = native.DeclareMethod[func(bar native.ID, length float64) native.ID](statusBarClass, "statusItemWithLength:")

	statusItemClass = native.DeclareClass(native.AppKit, "NSStatusItem")
	getStatusButton = native.DeclareMethod[func(native.ID) native.ID](statusItemClass, "button")
	setStatusMenu   = native.DeclareMethod[func(item, menu native.ID)](statusItemClass, "setMenu:")

	setButtonImage    = native.DeclareMethod[func(button, image native.ID)](native.DeclareClass(native.AppKit, "NSButton"), "setImage:")
	createSymbolImage = native.DeclareClassMethod[func(name, description native.ID) native.ID](imageClass, "imageWithSystemSymbolName:accessibilityDescription:")

	menuClass           = native.DeclareClass(native.AppKit, "NSMenu")
	createMenu          = native.DeclareClassMethod[func() native.ID](menuClass, "new")
	setMenuDelegate     = native.DeclareMethod[func(menu, delegate native.ID)](menuClass, "setDelegate:")
	setAutoenablesItems = native.DeclareMethod[func(native.ID, bool)](menuClass, "setAutoenablesItems:")
	addMenuItem         = native.DeclareMethod[func(menu, item native.ID)](menuClass, "addItem:")
	removeMenuItems     = native.DeclareMethod[func(native.ID)](menuClass, "removeAllItems")

	menuItemClass   = native.DeclareClass(native.AppKit, "NSMenuItem")
	createMenuItem  = native.DeclareClassMethod[func() native.ID](menuItemClass, "new")
	createSeparator = native.DeclareClassMethod[func() native.ID](menuItemClass, "separatorItem")
	setItemTitle    = native.DeclareMethod[func(item, title native.ID)](menuItemClass, "setTitle:")
	setItemEnabled  = native.DeclareMethod[func(native.ID, bool)](menuItemClass, "setEnabled:")
	setItemState    = native.DeclareMethod[func(item native.ID, state int)](menuItemClass, "setState:")
	setItemSubmenu  = native.DeclareMethod[func(item, menu native.ID)](menuItemClass, "setSubmenu:")
	setItemTarget   = native.DeclareMethod[func(item, target native.ID)](menuItemClass, "setTarget:")
	setItemAction   = native.DeclareMethod[func(native.ID, native.Selector)](menuItemClass, "setAction:")
)

var failurePanel = &messagePanel{headlineFontSize: 20}

// statusItem rebuilds its menu each time that it opens. Only the main thread uses it.
type statusItem struct {
	menu    statusmenu.Menu
	handler native.ID
	// commands holds each item that can run, by its NSMenuItem.
	commands map[native.ID]statusmenu.Item
}

// ShowStatusItem shows menu in the menu bar until the process exits. A process can call it once.
func ShowStatusItem(ctx context.Context, menu statusmenu.Menu) error {
	return native.RunOnMainThread(ctx, (&statusItem{menu: menu}).addToMenuBar)
}

func (s *statusItem) addToMenuBar() (err error) {
	s.handler, err = native.CreateHandler("MacControlPadMenuHandler", native.HandlerMethods{
		"menuNeedsUpdate:": s.rebuildMenu,
		choiceSelector:     s.runCommand,
	})
	if err != nil {
		return err
	}
	menu := native.Autorelease(createMenu())
	s.addItems(menu, []statusmenu.Item{{Title: AppName}}) // An empty menu might not open.
	setMenuDelegate(menu, s.handler)
	item := native.Retain(addStatusItem(getStatusBar(), variableItemLength))
	setButtonImage(getStatusButton(item), createSymbolImage(native.CreateString(statusSymbolName), native.CreateString(AppName)))
	setStatusMenu(item, menu)
	return nil
}

func (s *statusItem) rebuildMenu(menu native.ID) error {
	s.commands = map[native.ID]statusmenu.Item{}
	removeMenuItems(menu)
	s.addItems(menu, s.menu.ListItems())
	return nil
}

func (s *statusItem) addItems(menu native.ID, items []statusmenu.Item) {
	setAutoenablesItems(menu, false)
	for _, item := range items {
		addMenuItem(menu, s.convertItem(item))
	}
}

func (s *statusItem) convertItem(item statusmenu.Item) native.ID {
	if item.Title == "" {
		return createSeparator()
	}
	converted := native.Autorelease(createMenuItem())
	setItemTitle(converted, native.CreateString(item.Title))
	setItemEnabled(converted, item.Run != nil || item.Children != nil)
	if item.IsChecked {
		setItemState(converted, controlStateOn)
	}
	if item.Run != nil {
		setItemTarget(converted, s.handler)
		setItemAction(converted, native.GetHandlerSelector(choiceSelector))
		s.commands[converted] = item
	}
	if item.Children != nil {
		submenu := native.Autorelease(createMenu())
		s.addItems(submenu, item.Children)
		setItemSubmenu(converted, submenu)
	}
	return converted
}

// runCommand leaves the main thread, because a command can write a file or start a program.
func (s *statusItem) runCommand(sender native.ID) error {
	item, exists := s.commands[sender]
	if !exists {
		return errors.New("the chosen item is no longer in the menu")
	}
	go func() {
		if err := item.Run(); err != nil {
			failurePanel.showMessage("That didn’t work", item.Title+": "+err.Error()+".")
		}
	}()
	return nil
}
