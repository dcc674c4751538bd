package main

import "timepoint/server/internal/places"

// listSamplePlaces returns an invented town, and a few well-known places at approximate coordinates.
func listSamplePlaces() []places.Entry {
	const town = "Alderwick"
	entries := []places.Entry{
		{Name: town, Locality: "United Kingdom", Lat: 52.205, Lng: -1.51, Rank: 4.5},
		{Name: "Alderwick Station", Locality: town, Lat: 52.2012, Lng: -1.5173, Rank: 3},
		{Name: "Alderwick Primary School", Locality: town, Lat: 52.2104, Lng: -1.5031, Rank: 2},
		{Name: "Central Library", Locality: town, Lat: 52.2058, Lng: -1.5088, Rank: 2},
		{Name: "Harbour Hotel", Locality: town, Lat: 52.1967, Lng: -1.4982, Rank: 2},
		{Name: "High Street", Locality: town, Lat: 52.2046, Lng: -1.5112, Rank: 2},
		{Name: "Market Square", Locality: town, Lat: 52.2051, Lng: -1.5099, Rank: 2},
		{Name: "Riverside Sports Centre", Locality: town, Lat: 52.1989, Lng: -1.5064, Rank: 2},
		{Name: "St Anne's Hospital", Locality: town, Lat: 52.2139, Lng: -1.5198, Rank: 2},
		{Name: "Station Road", Locality: town, Lat: 52.2023, Lng: -1.5151, Rank: 2},
		{Name: "University Campus", Locality: town, Lat: 52.2171, Lng: -1.4957, Rank: 2},
		{Name: "Eiffel Tower", AlternateNames: []string{"Tour Eiffel"}, Locality: "Paris", Lat: 48.8584, Lng: 2.2945, Rank: 4},
		{Name: "Helsinki", Locality: "Finland", Lat: 60.17, Lng: 24.94, Rank: 5.8},
		{Name: "London", Locality: "United Kingdom", Lat: 51.51, Lng: -0.13, Rank: 6.9},
		{Name: "Munich", AlternateNames: []string{"München"}, Locality: "Germany", Lat: 48.14, Lng: 11.58, Rank: 6.2},
		{Name: "Paris", Locality: "France", Lat: 48.86, Lng: 2.35, Rank: 6.3},
		{Name: "São Paulo", Locality: "Brazil", Lat: -23.55, Lng: -46.63, Rank: 7.1},
		{Name: "Zürich", Locality: "Switzerland", Lat: 47.37, Lng: 8.54, Rank: 5.6},
	}
	for index, entry := range entries {
		entries[index].SourceID = "sample/" + entry.Name
	}
	return entries
}
