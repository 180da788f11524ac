version: '2'
linters:
  default: standard
  enable: [bodyclose, errorlint, nilnil, revive, rowserrcheck, unconvert]
formatters:
  enable: [gofmt]
