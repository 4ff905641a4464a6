version: '2'
run:
  build-tags: [ocr]
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - misspell
    - nilerr
    - nolintlint
    - revive
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    errcheck:
      exclude-functions:
        # Deferred clean-up after the result is known; a failure changes nothing for the caller.
        - (*github.com/jackc/pgx/v5.Conn).Close
        - (*mime/multipart.Form).RemoveAll
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
    rules:
      # Tests use seeded random numbers and read their own files.
      - path: _test\.go
        linters: [gosec]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [larderly/server]
