package receiptparser

import "slices"

// removeVoidedItems removes each item that a later row cancels, and marks that row as a note.
func removeVoidedItems(entries []entry, items []*item) []*item {
	const minSimilarity = 0.75
	for index, e := range entries {
		isAnnounced := e.kind == kindVoid || (index > 0 && entries[index-1].kind == kindVoid && entries[index-1].amount == 0)
		if e.amount == 0 || (!isAnnounced && e.amount > 0) {
			continue
		}
		for _, original := range slices.Backward(items) {
			isSameProduct := computeSimilarity(original.description, e.description) >= minSimilarity
			if original.last < index && original.price == e.amount.abs() && (isSameProduct || (isAnnounced && e.kind != kindItem)) {
				items = slices.DeleteFunc(items, func(candidate *item) bool { return candidate == original || candidate.first == index })
				entries[index].kind = kindNote
				break
			}
		}
	}
	return items
}
