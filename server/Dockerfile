FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /timepoint-server ./cmd/timepoint-server

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /timepoint-server /timepoint-server
EXPOSE 8080
ENTRYPOINT ["/timepoint-server"]
CMD ["serve"]
