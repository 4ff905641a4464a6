package receiptparser

// DuplicateStatus says how likely two receipts are to record the same purchase.
type DuplicateStatus string

// The values of DuplicateStatus.
const (
	DuplicateNone     DuplicateStatus = "none"
	DuplicatePossible DuplicateStatus = "possible"
	DuplicateCertain  DuplicateStatus = "certain"
)

// Signature holds the printed facts that identify a purchase. It is stored as JSON.
type Signature struct{}

// ComputeFingerprint returns a hash of the signature, or "" when the receipt has no lines.
func (s Signature) ComputeFingerprint() string { return "" }

// CompareSignatures reports whether a and b record the same purchase.
func CompareSignatures(a, b Signature) DuplicateStatus { return DuplicateNone }
