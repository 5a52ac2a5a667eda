from wardiya.core.jobs import Job

JOBS: list[Job] = []
