package main

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"net"
	"net/http"
	"time"
)

//go:embed control_page.html
var controlPage []byte

// button makes the control page post Body to the control Name.
type button struct {
	Group string `json:"group"`
	Label string `json:"label"`
	Name  string `json:"name"`
	Body  any    `json:"body"`
}

// controlServer serves the control page and the API that the page and the browser tests share.
type controlServer struct {
	mux     *http.ServeMux
	buttons []button
}

func newControlServer() *controlServer {
	server := &controlServer{mux: http.NewServeMux()}
	server.mux.HandleFunc("GET /{$}", func(writer http.ResponseWriter, _ *http.Request) { writer.Write(controlPage) })
	server.addReading("buttons", func() any { return server.buttons })
	return server
}

// addReading answers GET /api/<name> with the JSON of readValue's result.
func (c *controlServer) addReading(name string, readValue func() any) {
	c.mux.HandleFunc("GET /api/"+name, func(writer http.ResponseWriter, _ *http.Request) {
		if name == "advertisement" {
			writer.Header().Set("Access-Control-Allow-Origin", "*") // It is as public as the mDNS record.
		}
		writer.Header().Set("Content-Type", "application/json")
		json.NewEncoder(writer).Encode(readValue())
	})
}

// addControl answers POST /api/<name> by passing the JSON body to applyChange.
func addControl[T any](c *controlServer, name string, applyChange func(body T) error) {
	c.mux.HandleFunc("POST /api/"+name, func(writer http.ResponseWriter, request *http.Request) {
		var body T
		err := json.NewDecoder(request.Body).Decode(&body)
		if err == nil {
			err = applyChange(body)
		}
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
		}
	})
}

// addButton shows a button on the control page that posts body to the control name.
func (c *controlServer) addButton(group, label, name string, body any) {
	c.buttons = append(c.buttons, button{Group: group, Label: label, Name: name, Body: body})
}

func (c *controlServer) serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{Handler: http.NewCrossOriginProtection().Handler(c.mux), ReadHeaderTimeout: 5 * time.Second}
	context.AfterFunc(ctx, func() { server.Close() })
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}
