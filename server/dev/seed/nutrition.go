package seed

func (h *history) addNutrition() {}
