package main

func (s *standIn) addWidgetFakes() {}
