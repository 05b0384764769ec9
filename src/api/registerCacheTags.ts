// Each file declares which tags the endpoints of one area provide and invalidate.
import './cacheTags/places';
import './cacheTags/submissions';
