GOLANGCI_LINT_VERSION := v2.15.0
GOLANGCI_LINT_DIRECTORY := bin/golangci-lint-$(GOLANGCI_LINT_VERSION)
GOLANGCI_LINT := $(GOLANGCI_LINT_DIRECTORY)/golangci-lint

.PHONY: build test lint generate check-generated bench

build:
	CGO_ENABLED=0 go build -trimpath -o bin/marginbook-server ./cmd/server

test:
	go test -race ./...

lint: $(GOLANGCI_LINT)
	$(GOLANGCI_LINT) run ./...

generate:
	go generate ./...

check-generated: generate
	git diff --exit-code -- api/api.gen.go

bench:
	go run ./dev/bench

# Installed outside go.mod, so that the linter's dependencies do not affect the server's.
$(GOLANGCI_LINT):
	GOBIN=$(abspath $(GOLANGCI_LINT_DIRECTORY)) go install github.com/golangci/golangci-lint/v2/cmd/golangci-lint@$(GOLANGCI_LINT_VERSION)
