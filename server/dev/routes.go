package main

import (
	"embed"
	"encoding/json"
	"html/template"
	"net/http"

	"github.com/go-chi/cors"

	"maccontrolpad/server/dev/fakestore"
	"maccontrolpad/server/dev/fakeweather"
	"maccontrolpad/server/dev/inbox"
)

// adFiles holds the creatives of the app's fake ad provider.
//
//go:embed ads
var adFiles embed.FS

//go:embed inbox_page.html
var inboxPageSource string

var inboxPage = template.Must(template.New("inbox").Parse(inboxPageSource))

type standIns struct {
	inbox   *inbox.Inbox
	store   *fakestore.Store
	weather *fakeweather.Server
}

// addDevRoutes serves the stand-ins under /dev, and lets the browser preview call the API from its own origin.
func (s *standIns) addDevRoutes(apiHandler http.Handler) http.Handler {
	allowPreview := cors.Handler(cors.Options{
		AllowedOrigins: []string{"http://127.0.0.1:*", "http://localhost:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodDelete},
		AllowedHeaders: []string{"Authorization", "Content-Type"},
	})
	routes := http.NewServeMux()
	routes.Handle("/", allowPreview(apiHandler))
	routes.Handle("GET /{$}", http.RedirectHandler("/dev", http.StatusFound))
	routes.Handle("GET /dev/ads/", http.StripPrefix("/dev", http.FileServerFS(adFiles)))
	routes.HandleFunc("GET /dev", s.serveInboxPage)
	routes.HandleFunc("GET /dev/messages", s.serveMessages)
	routes.HandleFunc("PUT /dev/outages", s.setOutages)
	return routes
}

func (s *standIns) serveInboxPage(w http.ResponseWriter, _ *http.Request) {
	inboxPage.Execute(w, s.inbox.ListMessages())
}

func (s *standIns) serveMessages(w http.ResponseWriter, _ *http.Request) {
	w.Header().Set("Content-Type", "application/json")
	json.NewEncoder(w).Encode(s.inbox.ListMessages())
}

func (s *standIns) setOutages(w http.ResponseWriter, r *http.Request) {
	var outages struct {
		IsStoreDown   bool `json:"isStoreDown"`
		IsWeatherDown bool `json:"isWeatherDown"`
	}
	if err := json.NewDecoder(r.Body).Decode(&outages); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	s.store.IsDown.Store(outages.IsStoreDown)
	s.weather.IsDown.Store(outages.IsWeatherDown)
	w.WriteHeader(http.StatusNoContent)
}
