package seed

func (h *history) addRoadwork() {}
