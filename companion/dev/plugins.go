package main

func (s *standIn) addPluginFakes() {}
