package plugin

import (
	"cmp"
	"context"
	"net/http"
	"strings"

	"maccontrolpad/companion/internal/protocol"
)

func (r *requestTemplate) getMethod() string {
	return cmp.Or(strings.ToUpper(r.Method), http.MethodGet)
}

// listTemplates returns each template of the request by the name of its field.
func (r *requestTemplate) listTemplates() map[string]string {
	templates := map[string]string{"url": r.URL, "json": string(r.JSON)}
	for name, template := range r.Headers {
		templates["headers."+name] = template
	}
	for name, template := range r.Form {
		templates["form."+name] = template
	}
	return templates
}

func (r *requestTemplate) listPlaceholders() []string {
	var names []string
	for _, template := range r.listTemplates() {
		names = append(names, listPlaceholders(template)...)
	}
	return names
}

func (s step) listPlaceholders() []string {
	if s.HTTP != nil {
		return s.HTTP.listPlaceholders()
	}
	_, template := s.getEffect()
	return listPlaceholders(template)
}

func (r *requestTemplate) buildRequest(ctx context.Context, values variables) (*http.Request, error) {
	address, err := values.expandURL(r.URL)
	if err != nil {
		return nil, err
	}
	header, body := http.Header{}, ""
	if r.JSON != nil {
		body = values.expandJSON(r.JSON)
		header.Set("Content-Type", "application/json")
	} else if r.Form != nil {
		body = values.expandForm(r.Form)
		header.Set("Content-Type", "application/x-www-form-urlencoded")
	}
	for name, template := range r.Headers {
		header.Set(name, values.expandText(template))
	}
	request, err := http.NewRequestWithContext(ctx, r.getMethod(), address.String(), strings.NewReader(body))
	if err != nil {
		// The original error quotes the URL, which can hold a secret.
		return nil, protocol.Errorf(protocol.CodeInvalid, "request is not valid")
	}
	request.Header = header
	return request, nil
}
