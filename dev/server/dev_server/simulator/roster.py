"""The simulated buses. The seed creates their shifts and the simulator drives them."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SimulatedBus:
    fleet_no: str
    driver_name: str
    route_index: int
    """Wraps around the seeded routes."""
    progress: float
    """The share of its first trip that the bus has driven when it is seeded."""
    delay_sec: int = 0
    first_stop_boarded: int = 14
    has_started: bool = True
    has_signal: bool = True

    @property
    def staff_id(self) -> str:
        return f"D-3{self.fleet_no}"


ROSTER = [
    SimulatedBus("1904", "Rashid Al Mansoori", 0, 0.5, delay_sec=780),
    SimulatedBus("1562", "Noura Khalil", 2, 0.3, delay_sec=-260),
    SimulatedBus("1610", "Anil Menon", 3, 0.45, delay_sec=420, first_stop_boarded=38),
    SimulatedBus("1733", "Imran Qureshi", 4, 0.3, has_signal=False),
    SimulatedBus("2231", "Joseph Mathew", 6, 0, delay_sec=480, has_started=False),
    SimulatedBus("2018", "Yousef Darwish", 1, 0.2, delay_sec=90, first_stop_boarded=66),
    SimulatedBus("1488", "Bilal Ahmed", 0, 0.46, delay_sec=20, first_stop_boarded=5),
    SimulatedBus("1521", "Grace Wanjiru", 0, 0.15, delay_sec=40),
    SimulatedBus("1655", "Tariq Mahmood", 0, 0.85, delay_sec=-20, first_stop_boarded=22),
    SimulatedBus("1702", "Ramon Santos", 1, 0.55, delay_sec=60),
    SimulatedBus("1769", "Khalid Osman", 1, 0.85, first_stop_boarded=9),
    SimulatedBus("1815", "Suresh Pillai", 2, 0.6, delay_sec=110, first_stop_boarded=27),
    SimulatedBus("1842", "Hassan Farouk", 2, 0.08, delay_sec=30),
    SimulatedBus("1926", "Maria Reyes", 2, 0.88, delay_sec=10),
    SimulatedBus("1951", "Faisal Rahman", 3, 0.15, delay_sec=-10, first_stop_boarded=19),
    SimulatedBus("1987", "Daniel Tesfaye", 3, 0.75, delay_sec=70),
    SimulatedBus("2054", "Ahmed Saleh", 4, 0.7, delay_sec=50, first_stop_boarded=31),
    SimulatedBus("2089", "Pradeep Kumar", 4, 0.1),
    SimulatedBus("2107", "Layla Hamdan", 5, 0.35, delay_sec=25, first_stop_boarded=8),
    SimulatedBus("2166", "Naveed Iqbal", 5, 0.7, delay_sec=380),
    SimulatedBus("2193", "Samir Attia", 5, 0.05, delay_sec=15),
    SimulatedBus("2248", "Peter Okello", 6, 0.2, delay_sec=35, first_stop_boarded=11),
    SimulatedBus("2275", "Huda Mansour", 6, 0.55, delay_sec=80),
    SimulatedBus("2302", "Vinod Nair", 6, 0.8, delay_sec=-15, first_stop_boarded=17),
]
