package placefile

import "math"

// cellDegrees is about 28 km of latitude.
const cellDegrees = 0.25

type point struct {
	lat, lng float64
}

type town struct {
	point
	sourceID, name string
}

type gridCell struct {
	row, column int
}

// townIndex groups towns by grid cell.
type townIndex map[gridCell][]town

func getGridCell(p point) gridCell {
	return gridCell{int(math.Floor(p.lat / cellDegrees)), int(math.Floor(p.lng / cellDegrees))}
}

func (index townIndex) add(t town) {
	cell := getGridCell(t.point)
	index[cell] = append(index[cell], t)
}

// findNearest searches p's cell and its eight neighbours.
func (index townIndex) findNearest(p point) (nearest town, isFound bool) {
	center, lngScale := getGridCell(p), math.Cos(p.lat*math.Pi/180)
	minDistance := math.Inf(1)
	for row := center.row - 1; row <= center.row+1; row++ {
		for column := center.column - 1; column <= center.column+1; column++ {
			for _, t := range index[gridCell{row, column}] {
				if distance := math.Hypot(t.lat-p.lat, (t.lng-p.lng)*lngScale); distance < minDistance {
					nearest, minDistance, isFound = t, distance, true
				}
			}
		}
	}
	return nearest, isFound
}
