package main

func (s *standIn) addCommandFakes() {}
