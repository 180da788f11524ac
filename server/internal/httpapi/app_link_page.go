package httpapi

import (
	_ "embed"
	"html/template"
	"net/http"
	"net/url"
)

//go:embed app_link_page.html
var appLinkHTML string

var appLinkTemplate = template.Must(template.New("appLink").Parse(appLinkHTML))

// appLinkPage is the HTTPS target of an e-mailed link. Mail clients strip custom-scheme links.
type appLinkPage struct {
	Title string
	Hint  string
	Path  string
	Query url.Values
}

// FormatAppURL returns the deep link. Path is a constant and Query is percent-encoded, so the URL is safe.
func (p appLinkPage) FormatAppURL() template.URL {
	return template.URL("roundbook://" + p.Path + "?" + p.Query.Encode())
}

func writeAppLinkPage(w http.ResponseWriter, page appLinkPage) error {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	w.Header().Set("Referrer-Policy", "no-referrer")
	return appLinkTemplate.Execute(w, page)
}
