// Package doctor prints the table of "companion doctor".
package doctor

import (
	"fmt"
	"io"
	"text/tabwriter"

	"maccontrolpad/companion/internal/protocol"
)

// Check is one row. Detail is displayed when Err is nil.
type Check struct {
	Name   string
	Detail string
	Err    error
}

// WriteReport returns an error if a check failed. A missing permission is the user's choice, so it is
// displayed and is not a failure.
func WriteReport(output io.Writer, checks []Check) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "RESULT\tCHECK")
	failureCount := 0
	for _, check := range checks {
		switch {
		case protocol.ClassifyError(check.Err) == protocol.CodePermission:
			fmt.Fprintf(table, "not allowed\t%s\n", check.Name)
		case check.Err != nil:
			failureCount++
			fmt.Fprintf(table, "FAILED\t%s: %v\n", check.Name, check.Err)
		case check.Detail != "":
			fmt.Fprintf(table, "ok\t%s: %s\n", check.Name, check.Detail)
		default:
			fmt.Fprintf(table, "ok\t%s\n", check.Name)
		}
	}
	if err := table.Flush(); err != nil || failureCount == 0 {
		return err
	}
	return fmt.Errorf("%d of %d checks failed", failureCount, len(checks))
}
