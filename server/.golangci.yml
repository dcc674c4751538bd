version: '2'
linters:
  default: standard
  enable:
    - errorlint
    - nilerr
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
  exclusions:
    presets:
      - std-error-handling
    rules:
      # Goroutines share the test client, and only a test's own goroutine may call require.
      - path: internal/testkit/client\.go
        text: require-error
formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - timepoint/server
