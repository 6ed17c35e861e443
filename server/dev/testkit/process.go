package testkit

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"

	json "github.com/go-json-experiment/json/v1"
)

// BuildServer compiles the production binary into outputDirectory and returns its path.
func BuildServer(ctx context.Context, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "server")
	//nolint:gosec // The only variable argument is the output path that the caller chose.
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "marginbook/server/cmd/server").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build the server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// Process is a running server binary.
type Process struct {
	URL     string
	command *exec.Cmd
}

// StartProcess runs the binary with environment added to this process's, and waits until it listens.
// The process is killed when ctx ends.
func StartProcess(ctx context.Context, binaryPath string, environment map[string]string) (*Process, error) {
	command := exec.CommandContext(ctx, binaryPath)
	command.Env = os.Environ()
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	logs, err := command.StdoutPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}
	scanner := bufio.NewScanner(logs)
	var entry struct{ Address, Error string }
	for entry.Address == "" && scanner.Scan() {
		_ = json.Unmarshal(scanner.Bytes(), &entry)
	}
	if entry.Address == "" {
		return nil, errors.Join(fmt.Errorf("the server did not start: %s", entry.Error), command.Wait())
	}
	go func() { _, _ = io.Copy(io.Discard, logs) }()
	return &Process{URL: "http://" + entry.Address, command: command}, nil
}

// Stop sends signal and returns the result of waiting for the process.
func (p *Process) Stop(signal os.Signal) error {
	if err := p.command.Process.Signal(signal); err != nil {
		return err
	}
	return p.command.Wait()
}
