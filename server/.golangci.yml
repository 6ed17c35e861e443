version: "2"

linters:
    default: standard
    enable:
        - bodyclose
        - copyloopvar
        - depguard
        - errname
        - errorlint
        - exhaustive
        - gocognit
        - gocritic
        - gosec
        - intrange
        - misspell
        - modernize
        - nilerr
        - nolintlint
        - revive
        - rowserrcheck
        - sloglint
        - sqlclosecheck
        - testifylint
        - thelper
        - unconvert
        - unparam
        - usestdlibvars
    settings:
        depguard:
            rules:
                production:
                    files: ["!$test", "!**/server/dev/**"]
                    deny:
                        - pkg: marginbook/server/dev
                          desc: production code must not import development code
        gocognit:
            min-complexity: 20
    exclusions:
        presets:
            - std-error-handling
        rules:
            # Tests have fixed secrets and seeded random numbers by design.
            - path: _test\.go$
              linters: [gosec]

issues:
    max-same-issues: 0
    max-issues-per-linter: 0

formatters:
    enable:
        - gofmt
        - goimports
    settings:
        goimports:
            local-prefixes: [marginbook/server]
