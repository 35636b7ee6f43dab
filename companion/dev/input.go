package main

func (s *standIn) addInputFakes() {
	s.addKeyboard()
	s.addApps()
}
