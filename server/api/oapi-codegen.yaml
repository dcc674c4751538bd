package: api
output: types.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The server stores a record's data without interpreting it, so only the app needs these types.
  exclude-schemas:
    - CalendarDate
    - ConflictRecord
    - DayType
    - DeviceId
    - FavoriteRecord
    - GeneratorRule
    - Holiday
    - HolidayRecord
    - Route
    - RouteData
    - RouteRecord
    - Schedule
    - ServiceMinutes
    - ServiceRange
    - Stop
    - StopIndex
    - StopOffset
    - StopRecord
    - StopTime
    - Timestamp
    - Trip
